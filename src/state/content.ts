import type { CategoryId, Exercise, Lesson, Question, Template } from "../domain/content/types";

// Metro evaluates a module at its first require() and caches it, so start-up reads none of these.

/** In course order. */
export function getLessons(): Lesson[] {
  return require("../../assets/content/lessons.json");
}

export function getExercises(): Exercise[] {
  return require("../../assets/content/exercises.json");
}

export function getQuestions(): Question[] {
  return require("../../assets/content/questions.json");
}

export function getTemplates(): Template[] {
  return require("../../assets/content/templates.json");
}

export function findLesson(lessonId: string): Lesson | undefined {
  return getLessons().find((lesson) => lesson.id === lessonId);
}

export function findExercise(exerciseId: string): Exercise | undefined {
  return getExercises().find((exercise) => exercise.id === exerciseId);
}

export function findQuestion(questionId: string): Question | undefined {
  return getQuestions().find((question) => question.id === questionId);
}

export function findNextLesson(lessonId: string): Lesson | undefined {
  const lessons = getLessons();
  return lessons[lessons.findIndex((lesson) => lesson.id === lessonId) + 1];
}

export function getCategoryLessons(categoryId: CategoryId): Lesson[] {
  return getLessons().filter((lesson) => lesson.category === categoryId);
}

export function getLessonExercises(lessonId: string): Exercise[] {
  return getExercises().filter((exercise) => exercise.lessonId === lessonId);
}
