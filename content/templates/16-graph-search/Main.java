public class Main {
  public static void main(String[] args) {
    Graph<String> graph = new Graph<>();
    graph.addEdge("A", "B");
    graph.addEdge("A", "C");
    graph.addEdge("B", "D");
    graph.addEdge("C", "D");
    graph.addEdge("D", "E");
    System.out.println(
        graph.findDistances("A"));
  }
}
