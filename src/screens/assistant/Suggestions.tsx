import type { ReactElement } from "react";

import { Icon } from "../../ui/Icon";
import { ListRow } from "../../ui/ListRow";
import { ListSection } from "../../ui/ListSection";

type SuggestionsProps = { questions: string[]; onSelect: (question: string) => void };

export function Suggestions({ questions, onSelect }: SuggestionsProps): ReactElement {
  return (
    <ListSection title="Try asking">
      {questions.map((question) => (
        <ListRow
          key={question}
          title={question}
          accessory={<Icon name="arrow-up-circle-outline" color="accent" />}
          onPress={() => onSelect(question)}
        />
      ))}
    </ListSection>
  );
}
