import { answerEvent } from "@finds/core/device/actions/events";
import type { EventSummary } from "@finds/core/device/reads/events";
import { space } from "@finds/core/look/tokens";
import { RSVP_ANSWERS } from "@finds/core/records/schemas";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import { showError } from "@/components/ui/Toast";
import { TONES } from "@/components/ui/tones";
import { useDevice } from "@/context/device";
import { ANSWERS } from "./answers";

const CHOICES = RSVP_ANSWERS.map((value) => ({ value, label: ANSWERS[value].label }));

export function AnswerPanel({ summary }: { summary: EventSummary }): ReactNode {
  const { store, userId } = useDevice();
  const { event, answers, ownAnswer } = summary;
  const given = RSVP_ANSWERS.filter((answer) => answers[answer].length > 0);
  return (
    <View style={styles.answers}>
      <SectionHeader icon="people-outline" title="Are you going?" />
      <SegmentedControl
        label="Your answer"
        options={CHOICES}
        value={ownAnswer}
        onChange={(answer) => void answerEvent(store, event.id, answer).catch(showError)}
      />
      {given.length === 0 ? (
        <Text color="quietText">No answers yet.</Text>
      ) : (
        <Card padding="rows" testID="answers">
          {given.map((answer) => {
            const { icon, tone, counted } = ANSWERS[answer];
            const names = answers[answer].map((member) =>
              member.userId === userId ? "You" : member.displayName,
            );
            return (
              <ListRow
                key={answer}
                leading={<Icon name={icon} color={TONES[tone].ink} />}
                title={`${names.length} ${counted}`}
                detail={names.join(", ")}
              />
            );
          })}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ answers: { gap: space.md } });
