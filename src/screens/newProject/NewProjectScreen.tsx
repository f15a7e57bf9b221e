import { router } from "expo-router";
import { type ReactElement, useRef, useState } from "react";
import { type TextInput, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { StyleSheet } from "react-native-unistyles";

import { JavaVersionPicker } from "../../components/JavaVersionPicker";
import type { Template } from "../../domain/content/types";
import { isJavaVersionAtLeast, type JavaVersion } from "../../domain/javaVersion";
import { createUniqueProjectName, validateProjectName } from "../../domain/projectName";
import { getTemplates } from "../../state/content";
import { ensureProjectAllowed } from "../../state/limits";
import { listProjectNames, listProjects } from "../../state/projects/projectStore";
import { settings$ } from "../../state/settings";
import { Button } from "../../ui/Button";
import { useIsHeightConstrained } from "../../ui/layout";
import { runAction, showToast } from "../../ui/overlays/toasts";
import { Screen, ScreenFooter, ScreenScrollView } from "../../ui/Screen";
import { SectionLabel } from "../../ui/SectionLabel";
import { StackHeader } from "../../ui/StackHeader";
import { TextField } from "../../ui/TextField";
import { BLANK_TEMPLATE, createFromTemplate } from "./createFromTemplate";
import { TemplateRow } from "./TemplateRow";

export function NewProjectScreen(): ReactElement {
  const nameInputRef = useRef<TextInput>(null);
  const [existingNames] = useState(listProjectNames);
  const [template, setTemplate] = useState(BLANK_TEMPLATE);
  const [javaVersion, setJavaVersion] = useState(() => settings$.defaultJavaVersion.peek());
  // Until the user types a name, it follows the template.
  const [typedName, setTypedName] = useState<string | null>(null);
  const [isCreating, setIsCreating] = useState(false);

  const isHeightConstrained = useIsHeightConstrained();
  const suggestedName = template === BLANK_TEMPLATE ? "My Project" : template.name;
  const name = typedName ?? createUniqueProjectName(suggestedName, existingNames);
  const nameError = validateProjectName(name.trim(), existingNames);

  function selectTemplate(selectedTemplate: Template): void {
    setTemplate(selectedTemplate);
    if (isJavaVersionAtLeast(javaVersion, selectedTemplate.javaVersion)) return;
    setJavaVersion(selectedTemplate.javaVersion);
    showToast(`Switched to Java ${selectedTemplate.javaVersion} for this template`);
  }

  function selectJavaVersion(version: JavaVersion): void {
    setJavaVersion(version);
    if (isJavaVersionAtLeast(version, template.javaVersion)) return;
    setTemplate(BLANK_TEMPLATE);
    showToast(`${template.name} needs Java ${template.javaVersion}, so Blank is selected`);
  }

  function submitForm(): void {
    if (nameError !== null) return nameInputRef.current?.focus();
    if (!ensureProjectAllowed(listProjects().length)) return;
    setIsCreating(true);
    runAction("Could not create the project", () =>
      createFromTemplate(name.trim(), javaVersion, template)
        .then(({ id }) =>
          router.replace({ pathname: "/editor/[projectId]", params: { projectId: id } }),
        )
        .finally(() => setIsCreating(false)),
    );
  }

  return (
    <Screen>
      <StackHeader title="New project" />
      <ScreenScrollView gap={24}>
        <TextField
          ref={nameInputRef}
          label="Name"
          value={name}
          error={nameError}
          selectTextOnFocus={typedName === null}
          autoCapitalize="words"
          returnKeyType="done"
          onChangeText={setTypedName}
        />
        <JavaVersionPicker value={javaVersion} onChange={selectJavaVersion} />
        <View role="radiogroup" aria-label="Template" style={styles.templates}>
          <SectionLabel>Template</SectionLabel>
          {[BLANK_TEMPLATE, ...getTemplates()].map((option) => (
            <TemplateRow
              key={option.id}
              template={option}
              isSelected={option === template}
              onPress={() => selectTemplate(option)}
            />
          ))}
        </View>
      </ScreenScrollView>
      <KeyboardStickyView enabled={!isHeightConstrained}>
        <ScreenFooter>
          <Button label="Create" size="large" isLoading={isCreating} onPress={submitForm} />
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({ templates: { gap: 8 } });
