import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { advanceTime } from '@/testing/device';
import { buildLesson, buildTranscript } from '@/testing/factories';
import { advanceSeconds, renderLesson } from '@/testing/lesson';
import { pressControl } from '@/testing/renderApp';
import { buildSavedWord } from '@/testing/wordFactories';

test('a line shows its Thai, romanisation, English and start time', async () => {
  await renderLesson();

  expect(screen.getByTestId('line-2')).toHaveTextContent(
    /ขอกาแฟเย็น.*kɔ̌ɔ gaa\u2011fɛɛ yen.*An iced coffee, please\..*0:05/,
  );
});

test('tapping a line seeks to its start and makes it active', async () => {
  const { dependencies } = await renderLesson();
  await advanceTime(1000);
  const seekTo = jest.spyOn(dependencies.videoHost.getPlayer(), 'seekTo');

  fireEvent.press(screen.getByText('Some ice, please.'));
  await advanceTime(100);

  expect(seekTo).toHaveBeenCalledWith(13, true);
  expect(screen.getByLabelText('Play line 4')).toBeSelected();
});

test('a saved word is highlighted, and screen readers hear that it is saved', async () => {
  await renderLesson({ words: [buildSavedWord({ thai: 'กาแฟ' })] });

  expect(screen.getByLabelText('กาแฟ')).toHaveStyle({ backgroundColor: '#FCEFC7' });
  expect(screen.getByLabelText('กาแฟ')).toHaveAccessibilityValue({ text: 'saved' });
});

test('More can hide the romanisation', async () => {
  await renderLesson();
  await pressControl('More');

  await pressControl('Show romanisation');
  await pressControl('Close');

  expect(screen.getByTestId('line-2')).not.toHaveTextContent(/gaa-fɛɛ/);
});

test('the text size setting applies to the transcript', async () => {
  await renderLesson({ settings: { textScale: 1.5 } });

  expect(screen.getByText('กาแฟ')).toHaveStyle({ fontSize: 36 });
});

describe('following playback', () => {
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);
  // Rows are 100 pt high. The previous row and a 4 pt margin stay in view.
  const LINE_5_POSITION = expect.objectContaining({ y: 296 });

  async function renderLongLesson() {
    const lesson = buildLesson({ durationSec: 200 });
    await renderLesson({ lessons: [lesson], transcripts: [buildTranscript(lesson, 50)] });
    scrollTo.mockClear();
  }

  function scrollTranscript(y: number, listHeight = 900) {
    const sizes = { contentSize: { height: 5000 }, layoutMeasurement: { height: listHeight } };
    fireEvent.scroll(screen.getByTestId('transcript'), {
      nativeEvent: { ...sizes, contentOffset: { y } },
    });
  }

  function dragTranscript(y: number) {
    fireEvent(screen.getByTestId('transcript'), 'scrollBeginDrag');
    scrollTranscript(y);
    fireEvent(screen.getByTestId('transcript'), 'scrollEndDrag');
  }

  test('the list scrolls to the line being played', async () => {
    await renderLongLesson();

    await advanceSeconds(19);

    expect(scrollTo).toHaveBeenLastCalledWith(LINE_5_POSITION);
  });

  test.each([
    ['a drag', dragTranscript],
    ['a screen reader', scrollTranscript],
  ])('the list stays where %s scrolled it', async (_cause, moveTranscript) => {
    await renderLongLesson();

    moveTranscript(3000);
    await advanceSeconds(19);

    expect(scrollTo).not.toHaveBeenCalled();
  });

  test('the list yields to a scroll that follows a tap on the current line', async () => {
    await renderLongLesson();
    await pressControl('Play line 1');

    scrollTranscript(3000);

    expect(screen.getByLabelText('Current line')).toBeOnTheScreen();
  });

  test('"Current line" scrolls back', async () => {
    await renderLongLesson();
    dragTranscript(3000);
    await advanceSeconds(19);

    await pressControl('Current line');
    await advanceTime(50);

    expect(scrollTo).toHaveBeenLastCalledWith(LINE_5_POSITION);
  });

  test('a playback control scrolls back', async () => {
    await renderLongLesson();
    dragTranscript(3000);
    await advanceSeconds(19);

    await pressControl('Replay line');
    await advanceTime(50);

    expect(scrollTo).toHaveBeenLastCalledWith(LINE_5_POSITION);
  });

  test('an offset clamped by a taller list does not count as the learner scrolling', async () => {
    await renderLongLesson();
    await advanceSeconds(19);
    scrollTranscript(296);

    scrollTranscript(0, 5000);

    expect(screen.queryByLabelText('Current line')).not.toBeOnTheScreen();
  });

  test('following resumes by itself if the current line stays in view', async () => {
    await renderLongLesson();

    dragTranscript(30);
    await advanceSeconds(19);

    expect(scrollTo).toHaveBeenLastCalledWith(LINE_5_POSITION);
  });

  test('a drag does not switch the native scroll anchoring', async () => {
    const getAnchoring = () =>
      screen.getByTestId('transcript').props.maintainVisibleContentPosition;
    await renderLongLesson();
    const anchoringBeforeDrag = getAnchoring();

    dragTranscript(3000);

    expect(getAnchoring()).toEqual(anchoringBeforeDrag);
  });

  test('the list never scrolls during a drag', async () => {
    await renderLongLesson();

    fireEvent(screen.getByTestId('transcript'), 'scrollBeginDrag');
    await advanceSeconds(19);

    expect(scrollTo).not.toHaveBeenCalled();
  });
});
