package demitasse.compiler;

import com.sun.source.util.TaskEvent;
import com.sun.source.util.TaskListener;
import com.sun.tools.javac.api.ClientCodeWrapper;
import com.sun.tools.javac.api.JavacTaskImpl;
import com.sun.tools.javac.main.Main;
import com.sun.tools.javac.util.JCDiagnostic;
import com.sun.tools.javac.util.Log;
import demitasse.shared.Messages;
import java.io.ByteArrayOutputStream;
import java.io.Writer;
import java.util.ArrayList;
import java.util.List;
import java.util.Locale;
import javax.tools.Diagnostic;
import javax.tools.JavaCompiler;
import javax.tools.JavaFileObject;

/** One javac task. It shares no symbol table with any other. */
final class Compilation implements TaskListener {
    private static final int MAX_CLASS_FILE_COUNT = 2000;
    private static final int MAX_CLASS_FILE_BYTES = 16 * 1024 * 1024;
    private static final int MAX_MESSAGE_LENGTH = 4000;

    private final MemoryFileManager fileManager;
    private final JavacTaskImpl task;
    private final MainClassFinder mainClassFinder;
    private final List<List<Object>> diagnostics = new ArrayList<>();
    private boolean hasError;
    private boolean hasSyntaxError;

    Compilation(
            JavaCompiler compiler,
            PlatformFileManager platform,
            int release,
            String mainFile,
            List<SourceFile> sources) {
        // The two lint categories replace javac's "Recompile with -Xlint" notes with positions.
        List<String> options = List.of(
                "-source", String.valueOf(release), "-target", String.valueOf(release),
                "-proc:none", "-g", "-Xlint:-options,deprecation,unchecked");
        fileManager = new MemoryFileManager(platform);
        task = (JavacTaskImpl) compiler.getTask(
                Writer.nullWriter(), fileManager, this::addDiagnostic, options, null, sources);
        mainClassFinder = new MainClassFinder(task, release, mainFile);
        task.addTaskListener(mainClassFinder);
        task.addTaskListener(this);
    }

    /**
     * Compiles, and returns the outcome, the main class, the diagnostic count, six fields for each
     * diagnostic, then a path and a content for each class file.
     */
    List<byte[]> createResponse() {
        String outcome = compileSources();
        List<byte[]> response = new ArrayList<>();
        response.add(Messages.encodeText(outcome));
        response.add(Messages.encodeText(mainClassFinder.getMainClass()));
        response.add(Messages.encodeText(diagnostics.size()));
        diagnostics.forEach(fields -> fields.forEach(field -> response.add(Messages.encodeText(field))));
        if (outcome.equals("compiled")) {
            fileManager.classFiles.forEach((path, content) -> {
                response.add(Messages.encodeText(path));
                response.add(content.toByteArray());
            });
        }
        return response;
    }

    @Override
    public void finished(TaskEvent event) {
        if (event.getKind() == TaskEvent.Kind.PARSE) {
            hasSyntaxError = hasError;
        }
    }

    private String compileSources() {
        Main.Result result;
        try {
            // Unlike call(), doCall() distinguishes a source error from an overflow of javac's
            // stack or heap, for which javac reports no diagnostic.
            result = task.doCall();
        } catch (RuntimeException | VirtualMachineError error) {
            return "crashed";
        }
        if (result == Main.Result.OK) {
            return isOutputTooLarge() ? "too_large" : "compiled";
        }
        if (result != Main.Result.ERROR || !hasError) {
            return "crashed";
        }
        return hasSyntaxError ? "syntax_error" : "semantic_error";
    }

    private boolean isOutputTooLarge() {
        long sizeBytes = fileManager.classFiles.values().stream().mapToLong(ByteArrayOutputStream::size).sum();
        return fileManager.classFiles.size() > MAX_CLASS_FILE_COUNT || sizeBytes > MAX_CLASS_FILE_BYTES;
    }

    private void addDiagnostic(Diagnostic<? extends JavaFileObject> diagnostic) {
        if (diagnostic.getKind() == Diagnostic.Kind.NOTE) {
            return;
        }
        boolean isError = diagnostic.getKind() == Diagnostic.Kind.ERROR;
        hasError |= isError;
        SourceFile source = diagnostic.getSource() instanceof SourceFile ? (SourceFile) diagnostic.getSource() : null;
        boolean hasPosition = source != null && diagnostic.getPosition() != Diagnostic.NOPOS;
        diagnostics.add(List.of(
                hasPosition ? source.getName() : "",
                hasPosition ? diagnostic.getLineNumber() : 0,
                hasPosition ? source.getColumn((int) diagnostic.getPosition()) : 0,
                isError ? "error" : "warning",
                diagnostic.getCode(),
                formatMessage(diagnostic)));
    }

    /** Uses the javac command's formatter; getMessage() writes "java.lang.String" for "String". */
    private String formatMessage(Diagnostic<? extends JavaFileObject> diagnostic) {
        JCDiagnostic unwrapped = diagnostic instanceof JCDiagnostic
                ? (JCDiagnostic) diagnostic
                : ((ClientCodeWrapper.DiagnosticSourceUnwrapper) diagnostic).d;
        String message =
                Log.instance(task.getContext()).getDiagnosticFormatter().formatMessage(unwrapped, Locale.ROOT);
        return message.substring(0, Math.min(message.length(), MAX_MESSAGE_LENGTH));
    }
}
