import type { CategoryId } from "../../domain/content/types";
import type { IconName } from "../../ui/Icon";

export const CATEGORIES: Record<CategoryId, { name: string; icon: IconName; summary: string }> = {
  basics: {
    name: "Basics",
    icon: "cube",
    summary: "Start here if you have never programmed.",
  },
  oop: {
    name: "OOP",
    icon: "shapes",
    summary: "Design your own types with classes and interfaces.",
  },
  collections: {
    name: "Collections",
    icon: "layers",
    summary: "Store, find and transform many values.",
  },
  concurrency: {
    name: "Concurrency",
    icon: "git-branch",
    summary: "Do several things at once, and safely.",
  },
  exceptions: {
    name: "Exceptions",
    icon: "warning",
    summary: "Understand what went wrong, and recover.",
  },
  networking: {
    name: "Networking",
    icon: "globe",
    summary: "Make programs talk over sockets and HTTP.",
  },
  cases: {
    name: "Cases",
    icon: "extension-puzzle",
    summary: "Classic programs, worked through step by step.",
  },
};
