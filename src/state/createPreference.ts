import { type Observable, observable } from "@legendapp/state";
import AsyncStorage from "@react-native-async-storage/async-storage";
import type { z } from "zod";

import { parseRecord, serializeRecord } from "../services/storage/recordFormat";
import { storageProblems } from "../services/storage/storageProblems";

type PreferenceOptions<Value> = {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
  /** What the value is, in the user's words. Storage problems are reported with it. */
  label: string;
};

type Preference<Value> = {
  /** For reading. Write through `updateValue`. */
  value$: Observable<Value>;
  /** Call once, at start-up. */
  loadValue: () => Promise<void>;
  /** Applies `changes` at once and stores them. A failed write is reported to the user. */
  updateValue: (changes: Partial<Value>) => void;
};

/** A small object that is kept in AsyncStorage. */
export function createPreference<Value extends object>({
  key,
  schema,
  defaultValue,
  label,
}: PreferenceOptions<Value>): Preference<Value> {
  const value$ = observable<object>({ ...defaultValue });
  return {
    value$: value$ as unknown as Observable<Value>,
    async loadValue() {
      const text = await AsyncStorage.getItem(key);
      if (text === null) return;
      try {
        value$.set(parseRecord(text, schema));
      } catch (error) {
        console.warn(`preference ${key} is unreadable`, error);
        await AsyncStorage.setItem(`unreadable/${key}.${Date.now()}`, text);
        await AsyncStorage.removeItem(key);
        void storageProblems.emit({ kind: "unreadable", label });
      }
    },
    updateValue(changes) {
      const value = schema.parse({ ...value$.peek(), ...changes });
      value$.set(value);
      AsyncStorage.setItem(key, serializeRecord(value)).catch((error: unknown) => {
        console.warn(`preference ${key} was not stored`, error);
        void storageProblems.emit({ kind: "writeFailed", label });
      });
    },
  };
}
