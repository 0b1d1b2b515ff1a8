import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect } from "react";

// The system's full-screen player would cover the banner of a finished timer.
const NO_FULLSCREEN = { enable: false };

function shareAudioWithAlarm(player) {
  player.audioMixingMode = "mixWithOthers";
}

export default function VideoPlayer({ uri, paused, style }) {
  const player = useVideoPlayer(uri, shareAudioWithAlarm);

  useEffect(() => {
    if (paused) player.pause();
    else player.play();
  }, [player, paused]);

  return (
    <VideoView
      player={player}
      style={style}
      contentFit="contain"
      fullscreenOptions={NO_FULLSCREEN}
      nativeControls
      playsInline
    />
  );
}
