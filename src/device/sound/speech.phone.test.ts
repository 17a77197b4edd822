import { Platform } from 'react-native';

import { fakePhone } from '#test/fake-phone';
import { fakeSpeech } from '#test/fakes/expo-speech';

import { createSound } from './sound';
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

test('it is heard with the screen locked', async () => {
  await createSound().prepare({ microphone: false });
  fakePhone.leave();
  void createSpeech().say('Turn left.');
  await settle();
  expect(fakeSpeech.spoken).toHaveLength(1);
});

test('it is heard after the system has rebuilt the screen', async () => {
  fakeSpeech.destroyActivity();
  void createSpeech().say('Turn left.');
  await settle();
  expect(fakeSpeech.spoken).toHaveLength(1);
});

test('an engine that never answers is a failure, and a long prompt is none', async () => {
  jest.useFakeTimers();
  const speech = createSpeech();
  const long = speech.say('A long prompt.');
  await jest.advanceTimersByTimeAsync(30_000);
  fakeSpeech.finish();
  await long;

  fakeSpeech.dead = true;
  await Promise.all([
    expect(speech.say('Turn left.')).rejects.toThrow('no voice is working'),
    jest.advanceTimersByTimeAsync(10_001),
  ]);
});
