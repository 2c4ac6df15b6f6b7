import { describeAudioFailure } from '@/components/audio/audio-failure';
import { Banner } from '@/components/ui/banner';

export function NoVoiceNotice() {
  const failure = describeAudioFailure('no-voice');
  return (
    <Banner
      icon="volume-mute-outline"
      message={`${failure?.title}, so you will read instead of listen. ${failure?.message}`}
    />
  );
}
