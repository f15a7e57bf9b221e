package demitasse.agent;

import demitasse.shared.Messages;
import java.io.DataInputStream;
import java.io.DataOutputStream;
import java.io.File;
import java.io.FileDescriptor;
import java.io.FileInputStream;
import java.io.FileOutputStream;
import java.io.IOException;
import java.util.Collections;
import java.util.Queue;

/**
 * Blocks a pre-started JVM until a program's files arrive on standard input. When premain returns,
 * the java launcher loads Main as usual, so no frame of this class appears in a stack trace.
 */
public final class Agent {
    private Agent() {}

    public static void premain(String options) throws IOException {
        Warmup.initializeCommonClasses();

        // An empty message reports readiness. Both streams are unbuffered and stay open, so the
        // bytes after the files are the program's own input.
        DataOutputStream output = new DataOutputStream(new FileOutputStream(FileDescriptor.out));
        Messages.writeMessage(output, Collections.emptyList());
        Queue<byte[]> fields =
                Messages.readMessage(new DataInputStream(new FileInputStream(FileDescriptor.in)));

        while (!fields.isEmpty()) {
            // Paths are relative to the parent of the working directory.
            writeFile(new File("..", Messages.removeText(fields)), fields.remove());
        }
    }

    private static void writeFile(File file, byte[] content) throws IOException {
        file.getParentFile().mkdirs();
        try (FileOutputStream output = new FileOutputStream(file)) {
            output.write(content);
        }
    }
}
