package demitasse.compiler;

import com.sun.tools.javac.platform.PlatformUtils;
import java.io.ByteArrayInputStream;
import java.io.IOException;
import java.io.InputStream;
import java.util.ArrayList;
import java.util.HashMap;
import java.util.List;
import java.util.Map;
import java.util.Set;
import javax.tools.ForwardingJavaFileManager;
import javax.tools.ForwardingJavaFileObject;
import javax.tools.JavaFileManager;
import javax.tools.JavaFileObject;
import javax.tools.StandardJavaFileManager;
import javax.tools.StandardLocation;

/**
 * The standard library of one release, exactly as --release gives it. That option opens and
 * indexes ct.sym for every compilation; this caches the index and the files that javac has read.
 */
final class PlatformFileManager extends ForwardingJavaFileManager<JavaFileManager> {
    private final Map<List<Object>, List<JavaFileObject>> listings = new HashMap<>();
    private final Map<List<Object>, JavaFileObject> inputFiles = new HashMap<>();

    PlatformFileManager(int release) throws IOException {
        super(PlatformUtils.lookupPlatformDescription(String.valueOf(release)).getFileManager());
        // javac also searches the class path for sources, so both are empty.
        ((StandardJavaFileManager) fileManager).setLocation(StandardLocation.CLASS_PATH, List.of());
    }

    @Override
    public Iterable<JavaFileObject> list(
            Location location, String packageName, Set<JavaFileObject.Kind> kinds, boolean recurse)
            throws IOException {
        List<Object> key = List.of(location, packageName, Set.copyOf(kinds), recurse);
        List<JavaFileObject> files = listings.get(key);
        if (files == null) {
            files = new ArrayList<>();
            for (JavaFileObject file : super.list(location, packageName, kinds, recurse)) {
                files.add(new CachedFile(file, super.inferBinaryName(location, file)));
            }
            // An unknown packageName comes from user code; caching it would be unbounded.
            if (!files.isEmpty()) {
                listings.put(key, files);
            }
        }
        return files;
    }

    @Override
    public JavaFileObject getJavaFileForInput(Location location, String className, JavaFileObject.Kind kind)
            throws IOException {
        List<Object> key = List.of(location, className, kind);
        if (!inputFiles.containsKey(key)) {
            JavaFileObject file = super.getJavaFileForInput(location, className, kind);
            if (file == null) {
                return null;
            }
            inputFiles.put(key, new CachedFile(file, className));
        }
        return inputFiles.get(key);
    }

    @Override
    public String inferBinaryName(Location location, JavaFileObject file) {
        return ((CachedFile) file).binaryName;
    }

    private static final class CachedFile extends ForwardingJavaFileObject<JavaFileObject> {
        final String binaryName;
        private byte[] content;

        CachedFile(JavaFileObject file, String binaryName) {
            super(file);
            this.binaryName = binaryName;
        }

        @Override
        public InputStream openInputStream() throws IOException {
            if (content == null) {
                try (InputStream input = super.openInputStream()) {
                    content = input.readAllBytes();
                }
            }
            return new ByteArrayInputStream(content);
        }
    }
}
