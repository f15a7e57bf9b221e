import java.time.LocalDate;
import java.time.ZoneId;
import java.time.ZonedDateTime;
import java.time.format.DateTimeFormatter;
import java.time.temporal.ChronoUnit;
import java.util.Locale;

public class Main {
  static final DateTimeFormatter FORMAT =
      DateTimeFormatter.ofPattern(
          "EEE d MMM, HH:mm VV", Locale.US);

  public static void main(String[] args) {
    LocalDate start =
        LocalDate.parse("2025-01-15");
    LocalDate due = start.plusMonths(2);
    long days =
        ChronoUnit.DAYS.between(start, due);
    System.out.println(days + " days");

    ZonedDateTime call = due.atTime(9, 30)
        .atZone(ZoneId.of("Europe/Rome"));
    ZonedDateTime inTokyo =
        call.withZoneSameInstant(
            ZoneId.of("Asia/Tokyo"));
    System.out.println(FORMAT.format(call));
    System.out.println(
        FORMAT.format(inTokyo));
  }
}
