import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { PixelRatio, View } from "react-native";

import { OffscreenPicture } from "@/components/results/OffscreenPicture";

jest.useFakeTimers();
jest.spyOn(PixelRatio, "get").mockReturnValue(3);

function photograph(width, height) {
  const onReady = jest.fn();
  render(<OffscreenPicture width={width} onReady={onReady} />);
  const poster = screen.getByTestId("poster", { includeHiddenElements: true });
  for (const laidOut of [height - 1, height]) {
    fireEvent(poster, "layout", { nativeEvent: { layout: { height: laidOut } } });
    act(() => jest.runAllTimers());
  }
  expect(onReady).toHaveBeenCalledTimes(1);
  return screen.UNSAFE_getAllByType(View).find((view) => view.props.collapsable === false).props.style;
}

test("a usual score sheet is photographed at full size", () => {
  expect(photograph(820, 1800)).toMatchObject({ width: 820, height: 1800 });
});

test("a score sheet of 600 games is shrunk to 16 million pixels, in its own proportions", () => {
  const { width, height } = photograph(2020, 10_400);
  expect(width * height * 9).toBeCloseTo(16_000_000, -1);
  expect(width / height).toBeCloseTo(2020 / 10_400);
});
