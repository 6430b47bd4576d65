import { useEffect, useId, useLayoutEffect, useState, useSyncExternalStore, type ReactNode } from "react";
import { Keyboard, Modal, StyleSheet, View, type ModalProps } from "react-native";

/** UIKit ends a dismissal some frames later, and until then drops any request to present. */
const DISMISSAL_MS = 80;

/** In the order of opening. */
let open = new Map<string, ReactNode>();
let freeAt = 0;
const watchers = new Set<() => void>();

function watch(watcher: () => void) {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
}

function change(edit: (sheets: typeof open) => unknown) {
  open = new Map(open);
  edit(open);
  watchers.forEach((watcher) => watcher());
}

function LaterSheets() {
  return [...useSyncExternalStore(watch, () => open)].slice(1).map(([id, content]) => (
    <View key={id} aria-modal style={StyleSheet.absoluteFill}>
      {content}
    </View>
  ));
}

function OnlyModal({ children, ...modal }: ModalProps) {
  const [isFree, setFree] = useState(() => Date.now() >= freeAt);
  useEffect(() => {
    const timer = setTimeout(() => setFree(true), DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, []);
  useLayoutEffect(() => () => void (freeAt = Date.now() + DISMISSAL_MS), []);
  return (
    <Modal {...modal} visible={isFree}>
      {children}
      <LaterSheets />
    </Modal>
  );
}

/**
 * iOS never shows a second Modal beside an open one, and freezes when two nested ones close together.
 * So the first sheet has the only Modal, and later ones are drawn inside it, with the first one's contexts.
 */
export function SheetWindow(props: ModalProps) {
  const id = useId();
  useLayoutEffect(() => {
    // A sheet makes room only for a keyboard that opens after it.
    Keyboard.dismiss();
    return () => change((sheets) => sheets.delete(id));
  }, [id]);
  useLayoutEffect(() => change((sheets) => sheets.set(id, props.children)), [id, props.children]);
  const isFirst = useSyncExternalStore(watch, () => open.keys().next().value === id);
  return isFirst && <OnlyModal {...props} />;
}
