// expo-audio and expo-video extend native classes as they load.
import { createElement } from "react";
import type { ReactNode } from "react";
import { View } from "react-native";

export const recorder = {
  uri: null as string | null,
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  stop: jest.fn(),
};
export const audioPlayer = { play: jest.fn(), pause: jest.fn(), seekTo: jest.fn() };

export const audio = {
  RecordingPresets: { HIGH_QUALITY: {} },
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
  useAudioRecorder: (): object => recorder,
  useAudioRecorderState: (): object => ({ durationMillis: 3000 }),
  useAudioPlayer: jest.fn((_source: { uri: string }) => audioPlayer),
  useAudioPlayerStatus: (): object => ({ playing: false, currentTime: 0, duration: 65 }),
};

export const videoPlayer = { status: "readyToPlay", addListener: (): object => ({ remove() {} }) };

export const video = {
  useVideoPlayer: (source: { uri: string }): object => ({ ...videoPlayer, source }),
  VideoView: (props: object): ReactNode => createElement(View, { ...props, testID: "video" }),
};
