// Names that introductory programs use most, the more common first within a class.

const MEMBER_NAMES = `
  out println print printf length size add get put nextInt nextLine next nextDouble hasNextInt
  hasNextLine hasNext charAt substring contains containsKey isEmpty append equals remove set split
  indexOf toUpperCase toLowerCase trim getOrDefault keySet entrySet values getKey getValue
  getMessage stream filter map collect toList forEach sort of asList parseInt parseDouble valueOf
  format max min abs sqrt pow random round toString close start join push pop peek poll offer
`;

const CLASS_NAMES = `
  String System Scanner List ArrayList Map HashMap Integer Math Arrays StringBuilder Set HashSet
  Exception Double Object Override Random Collections Collectors Comparator Character Boolean Long
  IOException IllegalArgumentException RuntimeException IllegalStateException Optional Stream
  LinkedList Queue Deque ArrayDeque PriorityQueue TreeMap TreeSet Stack Iterator Thread Runnable
  Comparable Objects BufferedReader InputStreamReader File Files Path Function Predicate IntStream
`;

function createRanking(names: string): Map<string, number> {
  const list = names.trim().split(/\s+/);
  return new Map(list.map((name, index) => [name, 15 - (5 * index) / list.length]));
}

const MEMBER_RANKING = createRanking(MEMBER_NAMES);
const CLASS_RANKING = createRanking(CLASS_NAMES);

/** Returns 10 to 15 for a common library member, else 0. */
export function getMemberPopularity(name: string): number {
  return MEMBER_RANKING.get(name) ?? 0;
}

/** Returns 10 to 15 for a common library class, else 0. */
export function getClassPopularity(name: string): number {
  return CLASS_RANKING.get(name) ?? 0;
}
