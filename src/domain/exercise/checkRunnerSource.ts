const CHECK_TIMEOUT_SECONDS = 3;

export const CHECK_RESULT_PREFIX = "check-result";

/**
 * Java 8 source of the class that runs an exercise's checks. For each check it prints one line of
 * tab-separated, URL-encoded fields: prefix, outcome, value, exception names, line, stdout, stderr.
 */
export const CHECK_RUNNER_SOURCE = String.raw`import java.io.*;
import java.lang.reflect.*;
import java.net.*;
import java.util.*;
import java.util.concurrent.*;

public class ExerciseCheckRunner {
  private static final int MAX_TEXT_LENGTH = 4000;
  private static final PrintStream RESULT_STREAM = System.out;
  private static volatile BoundedBuffer stdout = new BoundedBuffer();
  private static volatile BoundedBuffer stderr = new BoundedBuffer();

  public static void main(String[] args) throws Exception {
    Runtime.getRuntime().addShutdownHook(new Thread(() -> printResult("exited", "", "", 0)));
    for (int index = 0; index < ExerciseChecks.STDIN.length; index++) {
      if (!runCheck(index)) break;
    }
    // halt() skips the shutdown hook and ends the threads that a check left running.
    Runtime.getRuntime().halt(0);
  }

  /** Returns false after a timeout: the check's thread cannot be stopped and may still print. */
  private static boolean runCheck(int index) throws Exception {
    stdout = new BoundedBuffer();
    stderr = new BoundedBuffer();
    System.setIn(new ByteArrayInputStream(ExerciseChecks.STDIN[index].getBytes("UTF-8")));
    System.setOut(new PrintStream(stdout, true, "UTF-8"));
    System.setErr(new PrintStream(stderr, true, "UTF-8"));

    // A new class loader resets every static field of the code under test.
    URL[] classPath = {ExerciseChecks.class.getProtectionDomain().getCodeSource().getLocation()};
    ClassLoader loader = new URLClassLoader(classPath, ClassLoader.getSystemClassLoader().getParent());
    Method check = loader.loadClass("ExerciseChecks").getMethod("runCheck" + index);
    FutureTask<String> task = new FutureTask<>(() -> formatValue(check.invoke(null)));
    new Thread(task, "main").start();
    try {
      printResult("returned", task.get(${CHECK_TIMEOUT_SECONDS}, TimeUnit.SECONDS), "", 0);
    } catch (ExecutionException exception) {
      printException(exception.getCause());
    } catch (TimeoutException exception) {
      printResult("timedOut", "", "", 0);
      return false;
    }
    return true;
  }

  /** Calls any form of main that the Java 25 launcher accepts. */
  public static void invokeMain() throws Exception {
    Class<?> mainClass = Class.forName("Main");
    Method main = Arrays.stream(mainClass.getDeclaredMethods())
        .filter(method -> method.getName().equals("main"))
        .max(Comparator.comparingInt(Method::getParameterCount))
        .orElseThrow(() -> new NoSuchMethodException("Main has no main method"));
    Object instance = null;
    if (!Modifier.isStatic(main.getModifiers())) {
      Constructor<?> constructor = mainClass.getDeclaredConstructor();
      constructor.setAccessible(true);
      instance = constructor.newInstance();
    }
    main.setAccessible(true);
    main.invoke(instance, main.getParameterCount() == 0 ? new Object[0] : new Object[] {new String[0]});
  }

  private static String formatValue(Object value) {
    String wrapped = Arrays.deepToString(new Object[] {value});
    return wrapped.substring(1, wrapped.length() - 1);
  }

  private static void printException(Throwable exception) {
    while (exception instanceof InvocationTargetException
        || exception instanceof ExceptionInInitializerError) {
      exception = exception.getCause();
    }
    StringJoiner names = new StringJoiner(",");
    for (Class<?> type = exception.getClass(); type != Object.class; type = type.getSuperclass()) {
      names.add(type.getSimpleName());
    }
    int line = Arrays.stream(exception.getStackTrace())
        .filter(frame -> "Main.java".equals(frame.getFileName()))
        .mapToInt(StackTraceElement::getLineNumber)
        .findFirst()
        .orElse(0);
    printResult("threw", Objects.toString(exception.getMessage(), ""), names.toString(), line);
  }

  private static void printResult(String outcome, String value, String exceptionNames, int line) {
    try {
      StringJoiner fields = new StringJoiner("\t", "${CHECK_RESULT_PREFIX}\t", "\n");
      for (String field : new String[] {
        outcome, value, exceptionNames, "" + line, stdout.toString("UTF-8"), stderr.toString("UTF-8")
      }) {
        String truncated = field.substring(0, Math.min(field.length(), MAX_TEXT_LENGTH));
        fields.add(URLEncoder.encode(truncated, "UTF-8").replace("+", "%20"));
      }
      RESULT_STREAM.print(fields);
      RESULT_STREAM.flush();
    } catch (UnsupportedEncodingException exception) {
      throw new UncheckedIOException(exception);
    }
  }

  private static class BoundedBuffer extends ByteArrayOutputStream {
    @Override
    public synchronized void write(int value) {
      write(new byte[] {(byte) value}, 0, 1);
    }

    @Override
    public synchronized void write(byte[] bytes, int offset, int length) {
      super.write(bytes, offset, Math.min(length, 4 * MAX_TEXT_LENGTH - size()));
    }
  }
}
`;
