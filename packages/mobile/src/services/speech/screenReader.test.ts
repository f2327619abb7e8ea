import { startPhone } from '../../../test/phone/startPhone';

test('follows the screen reader being turned off', async () => {
  const { services, clock, emit } = startPhone('android', {
    screenReaderOn: true,
  });
  await clock.advance(0);
  expect(services.screenReader.enabled.get()).toBe(true);
  expect(services.screenReader.reportsFinish).toBe(false);
  emit('screenReaderChanged', false);
  expect(services.screenReader.enabled.get()).toBe(false);
});

test('an announcement to VoiceOver ends on its own finish event', async () => {
  const { services, clock, emit, native } = startPhone('ios');
  const finished = jest.fn();
  void services.screenReader.announce('Walking', { interrupt: true });
  void services.screenReader
    .announce('Exit', { interrupt: false })
    .then(finished);
  const { mock } = native.AccessibilityInfo.announceForAccessibilityWithOptions;
  expect(mock.calls).toEqual([
    ['Walking', { queue: false, priority: 'high' }],
    ['Exit', { queue: true, priority: 'default' }],
  ]);

  emit('announcementFinished', { announcement: 'Walking', success: true });
  await clock.advance(0);
  expect(finished).not.toHaveBeenCalled();
  emit('announcementFinished', { announcement: 'Exit', success: false });
  await clock.advance(0);
  expect(finished).toHaveBeenCalled();
});
