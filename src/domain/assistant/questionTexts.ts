// The server's system prompt quotes these two, so that the answer is in the user's language.
export const EXPLAIN_QUESTION = "Explain this code.";
export const ERROR_QUESTION = "Why do I get this error, and how do I fix it?";

export const GENERAL_SUGGESTIONS = [
  "When do I use == and when equals?",
  "Should I use an ArrayList or a LinkedList?",
  "How is an interface different from an abstract class?",
  "What is a race condition?",
];

export const CODE_SUGGESTIONS = [
  EXPLAIN_QUESTION,
  "Does this code have a bug?",
  "How can I make this faster?",
];
