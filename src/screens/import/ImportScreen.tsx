import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useEffect, useState } from "react";

import { ImportError, type ImportPlan } from "../../domain/transfer/importTypes";
import { planRegisteredImport } from "../../state/projects/imports";
import { Button } from "../../ui/Button";
import { EmptyState, LoadingState } from "../../ui/EmptyState";
import { Screen, ScreenScrollView } from "../../ui/Screen";
import { StackHeader } from "../../ui/StackHeader";
import { ImportReview } from "./ImportReview";
import { pickImport } from "./pickImport";

export function ImportScreen(): ReactElement {
  const { importId } = useLocalSearchParams<{ importId?: string }>();
  return (
    <Screen>
      <StackHeader title="Import" />
      <ImportContent key={importId} importId={importId} />
    </Screen>
  );
}

function ImportContent({ importId }: { importId: string | undefined }): ReactElement {
  const [plan, setPlan] = useState<ImportPlan | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => {
    planRegisteredImport(importId).then(setPlan, (error: unknown) => {
      if (error instanceof ImportError) return setErrorMessage(error.message);
      console.warn("the file to import was not read", error);
      setErrorMessage("The file could not be read. Save it to this device, then choose it here.");
    });
  }, [importId]);

  if (plan) return <ImportReview plan={plan} />;
  if (errorMessage === null) return <LoadingState label="Reading files" />;
  return (
    <ScreenScrollView>
      <EmptyState icon="alert-circle" title="Could not import" message={errorMessage}>
        <Button label="Choose another file" size="large" onPress={() => pickImport("replace")} />
      </EmptyState>
    </ScreenScrollView>
  );
}
