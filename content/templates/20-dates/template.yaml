name: Dates and time zones
description: Parse, add, compare and format with java.time.
output: |
  59 days
  Sat 15 Mar, 09:30 Europe/Rome
  Sat 15 Mar, 17:30 Asia/Tokyo
