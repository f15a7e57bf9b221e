"""Programs whose behaviour through the API must equal that under plain javac and java."""

from dataclasses import dataclass

from dev.harness.run_requests import wrap_in_main


@dataclass(frozen=True)
class Case:
    # The source of Main.java, or contents by path with the main file first.
    files: str | dict[str, str]
    main_class: str = "Main"
    args: str = ""
    stdin: str = ""
    min_version: int = 8


PRINT_ARGUMENTS = wrap_in_main('for (String arg : args) System.out.println("[" + arg + "]");')
PRINT_CLASS_NAME = "System.out.println(new Throwable().getStackTrace()[0]);"
MAIN_METHOD = f"public static void main(String[] args) {{ {PRINT_CLASS_NAME} }}"

CASES = {
    "uncaught_exception": Case(
        wrap_in_main(
            'System.out.println("before"); fail();',
            'static void fail() { throw new IllegalStateException("top", new IOException()); }',
        )
    ),
    "printed_stack_traces": Case(
        wrap_in_main("""
            try { Stream.of("x").map(text -> Integer.parseInt(text)).forEach(number -> {}); }
            catch (RuntimeException error) { error.printStackTrace(); }
            try { int[] numbers = null; numbers[0]++; }
            catch (NullPointerException error) { error.printStackTrace(System.out); }
            Thread.dumpStack();""")
    ),
    "static_initializer_failure": Case(
        wrap_in_main("", 'static int value = Integer.parseInt("not a number");')
    ),
    "exit_code_and_shutdown_hook": Case(
        wrap_in_main("""
            Runtime.getRuntime().addShutdownHook(new Thread(() -> System.out.print("hook")));
            try { System.exit(300); } finally { System.out.print("unreachable"); }""")
    ),
    "thread_that_outlives_main": Case(
        wrap_in_main("""
            Thread main = Thread.currentThread();
            new Thread(() -> {
                try { main.join(); } catch (InterruptedException error) { return; }
                throw new IllegalStateException("after main");
            }).start();""")
    ),
    "fifty_threads": Case(
        wrap_in_main("""
            CyclicBarrier barrier = new CyclicBarrier(50);
            ExecutorService executor = Executors.newFixedThreadPool(50);
            Callable<String> task = () -> {
                barrier.await();
                return Thread.currentThread().getName();
            };
            for (Future<String> name : executor.invokeAll(Collections.nCopies(50, task)))
                System.out.println(name.get());
            executor.shutdown();""")
    ),
    "sockets_on_localhost": Case(
        wrap_in_main("""
            try (ServerSocket server = new ServerSocket(0, 1, InetAddress.getLoopbackAddress());
                    Socket client = new Socket("localhost", server.getLocalPort());
                    Socket peer = server.accept()) {
                client.getOutputStream().write(42);
                System.out.println(peer.getInputStream().read() + " " + peer.getInetAddress());
            }
            try (DatagramSocket socket = new DatagramSocket(0, InetAddress.getLoopbackAddress())) {
                socket.send(new DatagramPacket(new byte[3], 3, socket.getLocalSocketAddress()));
                DatagramPacket packet = new DatagramPacket(new byte[9], 9);
                socket.receive(packet);
                System.out.println(packet.getLength());
            }
            java.nio.channels.Selector.open().close();""")
    ),
    "files": Case(
        {
            "Main.java": wrap_in_main("""
                System.out.println(Files.readAllLines(Paths.get("data/wörter.txt")));
                System.out.println(Main.class.getResourceAsStream("/data/wörter.txt").read());
                try (PrintWriter writer = new PrintWriter("out.txt")) { writer.println("é"); }
                Files.createDirectories(Paths.get("a/b"));
                Files.copy(Paths.get("out.txt"), Paths.get("a/b/copy.txt"),
                    StandardCopyOption.COPY_ATTRIBUTES);
                Files.move(Paths.get("a/b/copy.txt"), Paths.get("moved.txt"));
                new FileWriter("data/wörter.txt", true).append("more").close();
                Files.delete(Files.createTempFile("scratch", null));
                Files.walk(Paths.get(".")).sorted().forEach(System.out::println);
                new FileReader("missing.txt");"""),
            "data/wörter.txt": "eins\r\nzwölf\n",
        }
    ),
    "non_ascii_text": Case(
        {
            "Größe.java": """public class Größe { public static void main(String[] args) {
                String 名前 = new java.util.Scanner(System.in).nextLine();
                System.out.println("héllo 😀 " + 名前 + 名前.length() + args[0] + args[0].length());
                throw new RuntimeException("ошибка");
            } }"""
        },
        main_class="Größe",
        args="'naïve 世界🌍'",
        stdin="Zoë 🎉\n",
    ),
    "control_characters": Case(
        wrap_in_main(r"""
            for (char c = 0; c < 160; c++) System.out.print(c);
            System.out.print("\r\n\r\ndata: x\n\n\u2028\ufeff\ud800");
            System.err.print("\033[31m\0\r");""")
    ),
    "very_large_writes": Case(
        wrap_in_main("""
            String text = String.join("", Collections.nCopies(100_000, "aé€😀"));
            new FileOutputStream(FileDescriptor.out).write(text.getBytes());
            System.err.print(text.substring(0, 20_000));""")
    ),
    "empty_and_option_like_arguments": Case(
        PRINT_ARGUMENTS, args="'' -version --help -Xmx1k @Main.java -- -jar ' ' '*' 'a\nb'"
    ),
    "standard_input": Case(
        wrap_in_main("""
            Scanner scanner = new Scanner(System.in);
            long total = 0;
            while (scanner.hasNextInt()) total += scanner.nextInt();
            System.out.printf("%,d %s %.3f%n", total, scanner.next(), Math.PI);
            scanner.nextInt();"""),
        stdin="12345\n" * 10_000 + "end",
    ),
    "stack_overflow": Case(wrap_in_main("recurse();", "static void recurse() { recurse(); }")),
    "library_services": Case(
        wrap_in_main("""
            System.out.println(java.time.Instant.EPOCH.atZone(java.time.ZoneId.of("Asia/Tokyo")));
            System.out.println(java.text.NumberFormat.getInstance(Locale.GERMANY).format(1234.5));
            System.out.println(java.security.MessageDigest.getInstance("SHA-256").digest()[0]);
            System.out.println(UUID.randomUUID().version() + " " + Locale.getDefault());
            System.out.println(IntStream.range(0, 1000).parallel().sum());""")
    ),
    "public_class_not_named_main": Case(
        {"Hello.java": f"public class Hello {{ {MAIN_METHOD} }}"}, "Hello"
    ),
    "package_in_a_root_level_file": Case(
        f"package a; public class Main {{ {MAIN_METHOD} }}", "a.Main"
    ),
    "helper_class_above_the_main_class": Case(
        f"class Helper {{ {MAIN_METHOD} }} public class Main {{ {MAIN_METHOD} }}"
    ),
    "reordered_modifiers_and_varargs": Case(
        f"class Main {{ static public void main(final String... a) {{ {PRINT_CLASS_NAME} }} }}"
    ),
    "non_public_class_named_unlike_its_file": Case(
        f"class Helper {{}} class Solution {{ {MAIN_METHOD} }}", "Solution"
    ),
    "packages_and_inherited_main": Case(
        {
            "app/App.java": "package app; public class App extends base.Base {}",
            "base/Base.java": f"package base; public class Base {{ {MAIN_METHOD} }}",
        },
        "app.App",
    ),
    "records_and_pattern_matching": Case(
        wrap_in_main(
            """Object shape = new Circle(2);
            if (shape instanceof Circle(int radius)) System.out.println(shape + " " + radius);
            Thread.ofVirtual().start(() -> System.out.println("virtual")).join();""",
            "record Circle(int radius) {}",
        ),
        min_version=21,
    ),
    "instance_main": Case(
        "void main() { IO.println(IO.readln()); throw new Error(); }", stdin="hi", min_version=25
    ),
}
