import java.util.ArrayDeque;
import java.util.ArrayList;
import java.util.HashMap;
import java.util.LinkedHashMap;
import java.util.List;
import java.util.Map;

/** An undirected, unweighted graph. */
public class Graph<T> {
  private final Map<T, List<T>> neighbors =
      new HashMap<>();

  public void addEdge(T a, T b) {
    getNeighbors(a).add(b);
    getNeighbors(b).add(a);
  }

  /** Counts edges to each reached node. */
  public Map<T, Integer> findDistances(
      T start) {
    Map<T, Integer> distances =
        new LinkedHashMap<>();
    var queue = new ArrayDeque<T>();
    distances.put(start, 0);
    queue.add(start);
    while (!queue.isEmpty()) {
      T node = queue.remove();
      int steps = distances.get(node) + 1;
      for (T next : getNeighbors(node)) {
        if (!distances.containsKey(next)) {
          distances.put(next, steps);
          queue.add(next);
        }
      }
    }
    return distances;
  }

  private List<T> getNeighbors(T node) {
    return neighbors.computeIfAbsent(
        node, key -> new ArrayList<>());
  }
}
