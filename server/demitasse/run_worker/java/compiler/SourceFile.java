package demitasse.compiler;

import java.net.URI;
import java.net.URISyntaxException;
import javax.tools.SimpleJavaFileObject;

final class SourceFile extends SimpleJavaFileObject {
    private final String path;
    private final String content;

    SourceFile(String path, String content) throws URISyntaxException {
        super(new URI("source", null, "/" + path, null), Kind.SOURCE);
        this.path = path;
        this.content = content;
    }

    @Override
    public String getName() {
        return path;
    }

    @Override
    public CharSequence getCharContent(boolean ignoreEncodingErrors) {
        return content;
    }

    /** javac expands tabs in getColumnNumber(); derive the column from the character offset. */
    int getColumn(int offset) {
        int lineStart =
                Math.max(content.lastIndexOf('\n', offset - 1), content.lastIndexOf('\r', offset - 1)) + 1;
        return offset - lineStart + 1;
    }
}
