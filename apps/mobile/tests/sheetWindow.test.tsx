import { act, fireEvent, render as mount, screen } from "@testing-library/react-native";
import { useState } from "react";
import { Modal, Text, TextInput, View } from "react-native";

import { Field } from "@/components/ui/Field";
import { SheetWindow } from "@/components/ui/SheetWindow";

function Sheet({ name, children }) {
  return (
    <SheetWindow>
      <Text>{name}</Text>
      {children}
    </SheetWindow>
  );
}
const render = (sheets) => mount(sheets, { wrapper: View });
const listShown = () =>
  screen.queryAllByText(/./, { includeHiddenElements: true }).map((it) => it.props.children);
const countModals = () => screen.UNSAFE_queryAllByType(Modal).length;
const wait = () => act(() => jest.advanceTimersByTime(100));

jest.useFakeTimers();
beforeEach(wait);

test("a sheet inside a sheet shares its Modal, stays up to date and closes with it", () => {
  const nest = (name) => <Sheet name="Outer">{name && <Sheet name={name} />}</Sheet>;
  render(nest("Inner"));
  expect([listShown(), countModals()]).toEqual([["Outer", "Inner"], 1]);
  screen.rerender(nest("Renamed"));
  expect(listShown()).toEqual(["Outer", "Renamed"]);
  screen.rerender(nest(null));
  expect(listShown()).toEqual(["Outer"]);
  screen.rerender(nest("Inner"));
  screen.rerender(<></>);
  screen.rerender(<Sheet name="Next" />);
  wait();
  expect([listShown(), countModals()]).toEqual([["Next"], 1]);
});

test("a sheet that replaces another waits until that one is gone", () => {
  render(<Sheet key="menu" name="Menu" />);
  screen.rerender(<Sheet key="score" name="Score" />);
  expect(listShown()).toEqual([]);
  wait();
  expect(listShown()).toEqual(["Score"]);
});

test("a sheet beside an open one is shown over it, and outlives it", () => {
  render(
    <>
      {["First", "Second"].map((name) => (
        <Sheet key={name} name={name} />
      ))}
    </>
  );
  expect([listShown(), countModals()]).toEqual([["First", "Second"], 1]);
  screen.rerender(<>{[<Sheet key="Second" name="Second" />]}</>);
  wait();
  expect(listShown()).toEqual(["Second"]);
});

test("a field in an inner sheet never goes back to its old text, and its owner has the last word", () => {
  function Inner() {
    const [code, setCode] = useState("A");
    return (
      <SheetWindow>
        <Field label="Code" value={code} onChangeText={(text) => setCode(text.toUpperCase())} />
      </SheetWindow>
    );
  }
  render(
    <Sheet name="Outer">
      <Inner />
    </Sheet>
  );
  const shown = [];
  TextInput.prototype.componentDidUpdate = function () {
    shown.push(this.props.value);
  };
  fireEvent.changeText(screen.getByLabelText("Code"), "Ab");
  expect(shown).toEqual(["Ab", "AB"]);
});
