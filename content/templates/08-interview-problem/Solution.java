import java.util.HashMap;
import java.util.Map;

class Solution {
  /**
   * Returns the indexes of two numbers that
   * add up to target, or an empty array.
   */
  int[] findPair(int[] nums, int target) {
    Map<Integer, Integer> indexes =
        new HashMap<>();
    for (int i = 0; i < nums.length; i++) {
      Integer other =
          indexes.get(target - nums[i]);
      if (other != null) {
        return new int[] {other, i};
      }
      indexes.put(nums[i], i);
    }
    return new int[0];
  }
}
