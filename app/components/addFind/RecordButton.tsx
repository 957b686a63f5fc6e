import { format } from "date-fns/format";
import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
  useAudioRecorderState,
} from "expo-audio";
import { useState } from "react";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { clockTime } from "@/components/media/Players";
import { Button } from "@/components/ui/Button";
import { permissionRefused } from "@/platform/pickers";
import type { Picked } from "@/platform/pickers";

const FORMAT = Platform.select({
  web: { extension: "webm", mime: "audio/webm" },
  default: { extension: "m4a", mime: "audio/mp4" },
});

/** `onPick` runs each step, so that its failure is shown where a picker's would be. */
export function RecordButton({
  onPick,
}: {
  onPick: (pick: () => Promise<Picked | null>) => void;
}): ReactNode {
  const recorder = useAudioRecorder(RecordingPresets.HIGH_QUALITY);
  const { durationMillis } = useAudioRecorderState(recorder);
  const [isRecording, setRecording] = useState(false);

  async function start(): Promise<null> {
    if (!(await requestRecordingPermissionsAsync()).granted) {
      throw permissionRefused("microphone", "choose an audio file");
    }
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
    await recorder.prepareToRecordAsync();
    recorder.record();
    setRecording(true);
    return null;
  }

  async function stop(): Promise<Picked | null> {
    setRecording(false);
    await recorder.stop();
    await setAudioModeAsync({ allowsRecording: false });
    const name = `Recording ${format(new Date(), "yyyy-MM-dd HH.mm")}.${FORMAT.extension}`;
    return recorder.uri ? { uri: recorder.uri, name, mime: FORMAT.mime } : null;
  }

  return isRecording ? (
    <Button
      variant="danger"
      icon="stop"
      label={`Stop recording ${clockTime(durationMillis / 1000)}`}
      onPress={() => onPick(stop)}
    />
  ) : (
    <Button variant="secondary" icon="mic-outline" label="Record" onPress={() => onPick(start)} />
  );
}
