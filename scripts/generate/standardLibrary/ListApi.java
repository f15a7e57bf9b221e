import com.sun.source.tree.ClassTree;
import com.sun.source.tree.MethodTree;
import com.sun.source.tree.Tree;
import com.sun.source.util.JavacTask;
import com.sun.tools.javac.code.Flags;
import com.sun.tools.javac.code.Symbol;
import java.io.IOException;
import java.nio.file.FileSystem;
import java.nio.file.FileSystems;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.ArrayList;
import java.util.Comparator;
import java.util.HashMap;
import java.util.List;
import java.util.Map;
import java.util.stream.Collectors;
import java.util.stream.IntStream;
import java.util.stream.Stream;
import javax.lang.model.element.Element;
import javax.lang.model.element.ElementKind;
import javax.lang.model.element.ExecutableElement;
import javax.lang.model.element.Modifier;
import javax.lang.model.element.Parameterizable;
import javax.lang.model.element.TypeElement;
import javax.lang.model.type.DeclaredType;
import javax.lang.model.type.TypeMirror;
import javax.lang.model.util.ElementFilter;
import javax.lang.model.util.Elements;
import javax.tools.JavaCompiler;
import javax.tools.ToolProvider;

/**
 * Prints the API of the given packages as javac sees it under each `--release`, one
 * tab-separated row per type or member: release, qualified type name, then the row's fields.
 *
 * <p>Usage: ListApi RELEASES PACKAGES, both comma-separated.
 */
public class ListApi {
  private static final JavaCompiler COMPILER = ToolProvider.getSystemJavaCompiler();

  /** Class files hold no parameter names, so these come from the JDK's src.zip. */
  private static final Map<String, List<String>> PARAMETER_NAMES = new HashMap<>();

  private final String release;
  private final Elements elements;
  private final StringBuilder output = new StringBuilder();

  private ListApi(String release) {
    this.release = release;
    List<String> options = List.of("--release", release, "-Xlint:-options", "-proc:none");
    this.elements = ((JavacTask) COMPILER.getTask(null, null, null, options, null, null)).getElements();
  }

  public static void main(String[] args) throws IOException {
    List<String> packageNames = List.of(args[1].split(","));
    loadParameterNames(packageNames);
    for (String release : args[0].split(",")) {
      ListApi api = new ListApi(release);
      packageNames.forEach(api::appendPackage);
      System.out.print(api.output);
    }
  }

  private static void loadParameterNames(List<String> packageNames) throws IOException {
    Path archivePath = Path.of(System.getProperty("java.home"), "lib", "src.zip");
    try (FileSystem archive = FileSystems.newFileSystem(archivePath);
        Stream<Path> paths = Files.walk(archive.getPath("/"))) {
      List<Path> sources = paths.filter(path -> isSourceInPackages(path, packageNames)).toList();
      var files = COMPILER.getStandardFileManager(null, null, null).getJavaFileObjectsFromPaths(sources);
      for (var unit : ((JavacTask) COMPILER.getTask(null, null, null, null, null, files)).parse()) {
        unit.getTypeDecls().forEach(tree -> collectParameterNames(unit.getPackageName().toString(), tree));
      }
    }
  }

  private static boolean isSourceInPackages(Path path, List<String> packageNames) {
    // The first path segment is the module name.
    return path.toString().endsWith(".java")
        && path.getNameCount() > 2
        && packageNames.contains(path.subpath(1, path.getNameCount() - 1).toString().replace('/', '.'));
  }

  private static void collectParameterNames(String ownerName, Tree tree) {
    if (tree instanceof ClassTree type) {
      type.getMembers().forEach(member -> collectParameterNames(ownerName + "." + type.getSimpleName(), member));
    } else if (tree instanceof MethodTree method) {
      var parameters = method.getParameters();
      PARAMETER_NAMES.put(
          createMethodKey(ownerName, method.getName(), parameters.stream().map(parameter -> parameter.getType())),
          parameters.stream().map(parameter -> parameter.getName().toString()).toList());
    }
  }

  /** Reduces parameter types to raw simple names, which a source and a class file agree on. */
  private static String createMethodKey(Object ownerName, Object methodName, Stream<?> parameterTypes) {
    return parameterTypes
        .map(type -> type.toString().replace("...", "[]").replaceAll("<.*>", "").replaceAll(".*\\.", ""))
        .collect(Collectors.joining(",", ownerName + "#" + methodName + "(", ")"));
  }

  private void appendPackage(String packageName) {
    var packageElement = elements.getPackageElement(packageName);
    if (packageElement == null) return;
    ElementFilter.typesIn(packageElement.getEnclosedElements()).stream()
        .filter(this::isApi)
        .sorted(Comparator.comparing(TypeElement::toString))
        .forEach(this::appendType);
  }

  private boolean isApi(Element element) {
    var modifiers = element.getModifiers();
    return (modifiers.contains(Modifier.PUBLIC) || modifiers.contains(Modifier.PROTECTED))
        && (((Symbol) element).flags() & Flags.PREVIEW_API) == 0;
  }

  private void appendType(TypeElement type) {
    List<TypeMirror> supertypes = new ArrayList<>();
    collectSupertypes(type, supertypes);
    String kind = type.getKind().isInterface() ? "interface" : type.getKind().name().toLowerCase();
    appendRow(type, "type", kind, formatFlags(type), formatTypeParameters(type), joinValues(supertypes.stream()));
    for (Element member : type.getEnclosedElements()) {
      if (!isApi(member)) continue;
      if (member instanceof TypeElement nestedType) {
        appendType(nestedType);
      } else if (member instanceof ExecutableElement method) {
        String name = method.getKind() == ElementKind.CONSTRUCTOR ? "new" : method.getSimpleName().toString();
        appendRow(type, "member", name, formatFlags(method), method.getReturnType(),
            formatParameters(type, method), formatTypeParameters(method));
      } else if (member.getKind().isField()) {
        appendRow(type, "member", member.getSimpleName(), formatFlags(member), member.asType());
      }
    }
  }

  /** Also lists a package-private supertype, such as AbstractStringBuilder, for its public members. */
  private void collectSupertypes(TypeElement type, List<TypeMirror> supertypes) {
    for (TypeMirror mirror : Stream.concat(Stream.of(type.getSuperclass()), type.getInterfaces().stream()).toList()) {
      if (!(mirror instanceof DeclaredType supertype)) continue;
      supertypes.add(supertype);
      if (!isApi(supertype.asElement())) appendType((TypeElement) supertype.asElement());
    }
  }

  private String formatFlags(Element element) {
    var modifiers = element.getModifiers();
    return (modifiers.contains(Modifier.STATIC) ? "s" : "")
        + (modifiers.contains(Modifier.ABSTRACT) ? "a" : "")
        + (modifiers.contains(Modifier.PROTECTED) ? "p" : "")
        + (isApi(element) ? "" : "h")
        + (elements.isDeprecated(element) ? "d" : "");
  }

  private static String formatParameters(TypeElement owner, ExecutableElement method) {
    var types = method.getParameters().stream().map(parameter -> parameter.asType().toString()).toList();
    var names = PARAMETER_NAMES.get(createMethodKey(owner, method.getSimpleName(), types.stream()));
    return joinValues(IntStream.range(0, types.size()).mapToObj(index -> {
      boolean isVariadic = method.isVarArgs() && index == types.size() - 1;
      String type = isVariadic ? types.get(index).replaceAll("\\[]$", "...") : types.get(index);
      return type + " " + (names == null ? "arg" + index : names.get(index));
    }));
  }

  private static String formatTypeParameters(Parameterizable element) {
    return joinValues(element.getTypeParameters().stream());
  }

  private static String joinValues(Stream<?> values) {
    return values.map(Object::toString).collect(Collectors.joining(";"));
  }

  private void appendRow(TypeElement type, Object... fields) {
    output.append(release).append('\t').append(type.getQualifiedName());
    for (Object field : fields) output.append('\t').append(field);
    output.append('\n');
  }
}
