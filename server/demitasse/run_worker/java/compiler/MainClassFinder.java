package demitasse.compiler;

import com.sun.source.util.JavacTask;
import com.sun.source.util.TaskEvent;
import com.sun.source.util.TaskListener;
import java.util.ArrayList;
import java.util.Comparator;
import java.util.List;
import javax.lang.model.element.ExecutableElement;
import javax.lang.model.element.Modifier;
import javax.lang.model.element.TypeElement;
import javax.lang.model.type.ArrayType;
import javax.lang.model.type.TypeKind;
import javax.lang.model.type.TypeMirror;
import javax.lang.model.util.ElementFilter;
import javax.tools.JavaFileObject;

/** Chooses the class to launch among those that javac generates from the main file. */
final class MainClassFinder implements TaskListener {
    private static final int FIRST_INSTANCE_MAIN_RELEASE = 25;

    private final JavacTask task;
    private final int release;
    private final String mainFile;
    private final List<Candidate> candidates = new ArrayList<>();

    MainClassFinder(JavacTask task, int release, String mainFile) {
        this.task = task;
        this.release = release;
        this.mainFile = mainFile;
    }

    /** Returns a binary name, or an empty string if no class has a main method. */
    String getMainClass() {
        return candidates.stream()
                .min(Comparator.comparing((Candidate candidate) -> !candidate.isNamedAsFile)
                        .thenComparing(candidate -> !candidate.isPublicStatic)
                        .thenComparing(candidate -> candidate.isNested))
                .map(candidate -> candidate.binaryName)
                .orElse("");
    }

    @Override
    public void finished(TaskEvent event) {
        if (event.getKind() == TaskEvent.Kind.ANALYZE
                && event.getTypeElement() != null
                && event.getSourceFile().getName().equals(mainFile)) {
            addCandidates(event.getTypeElement(), event.getSourceFile());
        }
    }

    private void addCandidates(TypeElement type, JavaFileObject source) {
        boolean isNested = type.getNestingKind().isNested();
        boolean isNamedAsFile = !isNested
                && source.isNameCompatible(type.getSimpleName().toString(), JavaFileObject.Kind.SOURCE);
        for (ExecutableElement method : ElementFilter.methodsIn(task.getElements().getAllMembers(type))) {
            if (isMainMethod(method)) {
                String binaryName = task.getElements().getBinaryName(type).toString();
                candidates.add(new Candidate(binaryName, isNamedAsFile, isPublicStatic(method), isNested));
            }
        }
        for (TypeElement member : ElementFilter.typesIn(type.getEnclosedElements())) {
            addCandidates(member, source);
        }
    }

    private boolean isMainMethod(ExecutableElement method) {
        if (!method.getSimpleName().contentEquals("main")
                || method.getReturnType().getKind() != TypeKind.VOID) {
            return false;
        }
        if (release < FIRST_INSTANCE_MAIN_RELEASE) {
            return isPublicStatic(method) && hasStringArrayParameter(method);
        }
        return !method.getModifiers().contains(Modifier.PRIVATE)
                && !method.getModifiers().contains(Modifier.ABSTRACT)
                && (method.getParameters().isEmpty() || hasStringArrayParameter(method));
    }

    private static boolean isPublicStatic(ExecutableElement method) {
        return method.getModifiers().containsAll(List.of(Modifier.PUBLIC, Modifier.STATIC));
    }

    private boolean hasStringArrayParameter(ExecutableElement method) {
        if (method.getParameters().size() != 1) {
            return false;
        }
        TypeMirror type = task.getTypes().erasure(method.getParameters().get(0).asType());
        return type.getKind() == TypeKind.ARRAY
                && "java.lang.String".equals(
                        String.valueOf(task.getTypes().asElement(((ArrayType) type).getComponentType())));
    }

    private static final class Candidate {
        final String binaryName;
        final boolean isNamedAsFile;
        final boolean isPublicStatic;
        final boolean isNested;

        Candidate(String binaryName, boolean isNamedAsFile, boolean isPublicStatic, boolean isNested) {
            this.binaryName = binaryName;
            this.isNamedAsFile = isNamedAsFile;
            this.isPublicStatic = isPublicStatic;
            this.isNested = isNested;
        }
    }
}
