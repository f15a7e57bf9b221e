package demitasse.agent;

import java.nio.file.Files;
import java.nio.file.Paths;
import java.time.LocalDateTime;
import java.time.format.DateTimeFormatter;
import java.util.Random;
import java.util.concurrent.CompletableFuture;
import java.util.concurrent.ExecutorService;
import java.util.concurrent.Executors;
import java.util.concurrent.TimeUnit;

/** The library classes that this program loads go into a JDK's class-data archive. */
public final class Training {
    private Training() {}

    public static void main(String[] args) throws Exception {
        Warmup.initializeCommonClasses();
        System.out.println(LocalDateTime.now().format(DateTimeFormatter.ofPattern("d MMM yyyy")));
        System.out.println(Files.readAllLines(Files.write(Paths.get("training.txt"), new byte[0])));
        ExecutorService executor = Executors.newFixedThreadPool(2);
        System.out.println(executor.submit(() -> new Random().nextInt()).get());
        System.out.println(CompletableFuture.supplyAsync(Math::random, executor).join());
        executor.shutdown();
        executor.awaitTermination(1, TimeUnit.SECONDS);
    }
}
