package demitasse.compiler;

import demitasse.shared.Messages;
import java.io.BufferedOutputStream;
import java.io.DataInputStream;
import java.io.DataOutputStream;
import java.io.FileDescriptor;
import java.io.FileOutputStream;
import java.io.IOException;
import java.net.URISyntaxException;
import java.util.ArrayList;
import java.util.HashMap;
import java.util.List;
import java.util.Map;
import java.util.Queue;
import javax.tools.JavaCompiler;
import javax.tools.ToolProvider;

/**
 * Handles compile requests on standard input, one at a time, until the worker kills it.
 * A request is the release, the main file's path, then a path and a content for each source.
 */
public final class CompileServer {
    private CompileServer() {}

    public static void main(String[] args) throws IOException, URISyntaxException {
        DataInputStream input = new DataInputStream(System.in);
        DataOutputStream output =
                new DataOutputStream(new BufferedOutputStream(new FileOutputStream(FileDescriptor.out)));

        JavaCompiler compiler = ToolProvider.getSystemJavaCompiler();
        Map<Integer, PlatformFileManager> platforms = new HashMap<>();

        while (true) {
            Queue<byte[]> request = Messages.readMessage(input);
            int release = Integer.parseInt(Messages.removeText(request));
            String mainFile = Messages.removeText(request);
            List<SourceFile> sources = new ArrayList<>();
            while (!request.isEmpty()) {
                sources.add(new SourceFile(Messages.removeText(request), Messages.removeText(request)));
            }
            if (!platforms.containsKey(release)) {
                platforms.put(release, new PlatformFileManager(release));
            }
            Compilation compilation =
                    new Compilation(compiler, platforms.get(release), release, mainFile, sources);
            Messages.writeMessage(output, compilation.createResponse());
        }
    }
}
