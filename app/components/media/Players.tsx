import { radius, space } from "@finds/core/look/tokens";
import { useEvent } from "expo";
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from "expo-audio";
import { useVideoPlayer, VideoView } from "expo-video";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { showError } from "@/components/ui/Toast";
import { useTheme } from "@/context/theme";

export function clockTime(seconds: number): string {
  const whole = Math.floor(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, "0")}`;
}

export function VideoPlayer({ uri }: { uri: string }): ReactNode {
  const player = useVideoPlayer({ uri });
  const { status } = useEvent(player, "statusChange", { status: player.status });
  // An iPhone can't play WebM, say, and the view would just stay black.
  if (status === "error")
    return (
      <Text color="quietText" style={styles.unplayable}>
        This video can't be played here. Try it in another app.
      </Text>
    );
  return <VideoView player={player} nativeControls contentFit="contain" style={styles.video} />;
}

export function AudioPlayer({ uri }: { uri: string }): ReactNode {
  const { colors } = useTheme();
  const player = useAudioPlayer({ uri }, { updateInterval: 250 });
  const { playing, currentTime, duration } = useAudioPlayerStatus(player);
  // A browser's recording has no length until it has been played through.
  const length = Number.isFinite(duration) && duration > 0 ? duration : null;

  async function play(): Promise<void> {
    await setAudioModeAsync({ playsInSilentMode: true, allowsRecording: false });
    if (length !== null && currentTime >= length - 0.1) await player.seekTo(0);
    player.play();
  }

  return (
    <View style={styles.audio}>
      <IconButton
        variant="primary"
        icon={playing ? "pause" : "play"}
        label={playing ? "Pause" : "Play"}
        onPress={() => (playing ? player.pause() : play().catch(showError))}
      />
      <View style={[styles.track, { backgroundColor: colors.sunken }]}>
        <View
          style={{
            width: `${length ? (100 * currentTime) / length : 0}%`,
            backgroundColor: colors.accent,
          }}
        />
      </View>
      <Text variant="caption" color="quietText">
        {clockTime(currentTime)}
        {length !== null && ` / ${clockTime(length)}`}
      </Text>
      <IconButton
        icon="play-back-outline"
        label="Back 10 seconds"
        onPress={() => player.seekTo(Math.max(0, currentTime - 10)).catch(showError)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  video: { width: "100%", aspectRatio: 16 / 9 },
  unplayable: { padding: space.lg },
  audio: { flexDirection: "row", alignItems: "center", gap: space.md, padding: space.lg },
  track: {
    flex: 1,
    flexDirection: "row",
    height: 6,
    borderRadius: radius.pill,
    overflow: "hidden",
  },
});
