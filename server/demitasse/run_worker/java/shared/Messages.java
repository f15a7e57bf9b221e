package demitasse.shared;

import java.io.DataInputStream;
import java.io.DataOutputStream;
import java.io.IOException;
import java.nio.ByteBuffer;
import java.nio.charset.StandardCharsets;
import java.util.ArrayDeque;
import java.util.List;
import java.util.Queue;

/** The wire format of messages.py: a total length, then length-prefixed fields. */
public final class Messages {
    private Messages() {}

    /** Reads no byte past the end of the message. */
    public static Queue<byte[]> readMessage(DataInputStream input) throws IOException {
        byte[] body = new byte[input.readInt()];
        input.readFully(body);
        ByteBuffer buffer = ByteBuffer.wrap(body);
        Queue<byte[]> fields = new ArrayDeque<>();
        while (buffer.hasRemaining()) {
            byte[] field = new byte[buffer.getInt()];
            buffer.get(field);
            fields.add(field);
        }
        return fields;
    }

    public static void writeMessage(DataOutputStream output, List<byte[]> fields) throws IOException {
        int bodyLength = 0;
        for (byte[] field : fields) {
            bodyLength += Integer.BYTES + field.length;
        }
        output.writeInt(bodyLength);
        for (byte[] field : fields) {
            output.writeInt(field.length);
            output.write(field);
        }
        output.flush();
    }

    public static String removeText(Queue<byte[]> fields) {
        return new String(fields.remove(), StandardCharsets.UTF_8);
    }

    public static byte[] encodeText(Object value) {
        return value.toString().getBytes(StandardCharsets.UTF_8);
    }
}
