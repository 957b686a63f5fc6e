import type { Answer, EventSummary } from "@finds/core/device/reads/events";
import { RSVP_ANSWERS } from "@finds/core/records/schemas";
import type { IconName } from "@/components/ui/Icon";
import type { Tone } from "@/components/ui/tones";

export const ANSWERS: Record<
  Answer,
  { label: string; counted: string; icon: IconName; tone: Tone }
> = {
  going: { label: "Going", counted: "going", icon: "checkmark-circle", tone: "success" },
  maybe: { label: "Maybe", counted: "maybe", icon: "help-circle", tone: "accent" },
  no: { label: "No", counted: "not going", icon: "close-circle", tone: "danger" },
};

/** "3 going · 1 maybe". */
export function answerCounts(answers: EventSummary["answers"]): string {
  const given = RSVP_ANSWERS.filter((answer) => answers[answer].length > 0);
  const counts = given.map((answer) => `${answers[answer].length} ${ANSWERS[answer].counted}`);
  return counts.join(" · ") || "No answers yet";
}
