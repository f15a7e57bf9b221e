package demitasse.compiler;

import java.io.ByteArrayOutputStream;
import java.io.IOException;
import java.io.OutputStream;
import java.net.URI;
import java.nio.charset.StandardCharsets;
import java.util.LinkedHashMap;
import java.util.Map;
import javax.tools.FileObject;
import javax.tools.ForwardingJavaFileManager;
import javax.tools.JavaFileManager;
import javax.tools.JavaFileObject;
import javax.tools.SimpleJavaFileObject;

/** Keeps the class files of one compilation in memory. */
final class MemoryFileManager extends ForwardingJavaFileManager<JavaFileManager> {
    private static final int MAX_PATH_BYTES = 1024;
    private static final int MAX_PATH_SEGMENT_BYTES = 255;

    final Map<String, ByteArrayOutputStream> classFiles = new LinkedHashMap<>();

    MemoryFileManager(JavaFileManager fileManager) {
        super(fileManager);
    }

    @Override
    public JavaFileObject getJavaFileForOutput(
            Location location, String className, JavaFileObject.Kind kind, FileObject sibling)
            throws IOException {
        String path = className.replace('.', '/') + kind.extension;
        if (isTooLong(path)) {
            // javac reports this as "error while writing", as it does on a real file system.
            throw new IOException("File name too long");
        }
        return new SimpleJavaFileObject(URI.create("class:/output"), kind) {
            @Override
            public OutputStream openOutputStream() {
                ByteArrayOutputStream content = new ByteArrayOutputStream();
                classFiles.put(path, content);
                return content;
            }
        };
    }

    private static boolean isTooLong(String path) {
        for (String segment : path.split("/")) {
            if (segment.getBytes(StandardCharsets.UTF_8).length > MAX_PATH_SEGMENT_BYTES) {
                return true;
            }
        }
        return path.getBytes(StandardCharsets.UTF_8).length > MAX_PATH_BYTES;
    }
}
