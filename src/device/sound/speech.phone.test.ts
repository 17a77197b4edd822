import { Platform } from 'react-native';

import { fakeSpeech } from '#test/fakes/expo-speech';

import { createSpeech } from './speech';

const settle = () => new Promise((resolve) => setTimeout(resolve));
const queued = () => fakeSpeech.queue.map((utterance) => utterance.text);

test('a newer prompt replaces the one being spoken, and never queues behind it', async () => {
  const speech = createSpeech();
  const first = speech.say('first');
  await settle();
  const rest = [speech.say('second'), speech.say('third')];
  await settle();
  expect(queued()).toEqual(['third']);
  fakeSpeech.finish();
  await Promise.all([first, ...rest]);
});

test('it speaks English, in the audio session that mixes with music', async () => {
  void createSpeech().say('Turn left.');
  await settle();
  expect(fakeSpeech.spoken).toMatchObject([
    { language: Platform.OS === 'android' ? 'en' : 'en-US', useApplicationAudioSession: true },
  ]);
});

test('stopping also drops a prompt that has not begun', async () => {
  const speech = createSpeech();
  await Promise.all([speech.say('Turn left.'), speech.stop()]);
  expect(fakeSpeech.spoken).toEqual([]);
});

test('a failure is given a reason', async () => {
  const saying = createSpeech().say('Turn left.');
  await settle();
  fakeSpeech.fail();
  await expect(saying).rejects.toThrow('no voice is working');
});
