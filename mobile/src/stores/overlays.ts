import type { ReactElement } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';

export interface DialogOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Makes cancelling the prominent choice, as for a safety warning. */
  isCancelPreferred?: boolean;
}

export interface ToastOptions {
  message: string;
  action?: { label: string; onPress(): void };
}

interface SheetOptions {
  /** For content whose height changes with each keystroke, such as search results. */
  isFullHeight?: boolean;
}

export interface SheetState extends SheetOptions {
  id: number;
  content: ReactElement;
  isClosing: boolean;
  /** The content to show again after a sheet that replaces this one has closed. */
  returnContent?: ReactElement;
  /** The content to show after this sheet has closed. */
  parentContent?: ReactElement;
}

interface OverlayState {
  sheet: SheetState | null;
  hasUnsavedInput: boolean;
  dialog: (DialogOptions & { resolve(isConfirmed: boolean): void }) | null;
}

/** The open sheet and dialog, which the overlay hosts render. */
export const useOverlays = create<OverlayState>(() => ({
  sheet: null,
  hasUnsavedInput: false,
  dialog: null,
}));

let lastSheetId = 0;

/** Shows `content` in the bottom sheet, replacing any open one. */
export function openSheet(content: ReactElement, options?: SheetOptions): void {
  Keyboard.dismiss();
  Toast.hide();
  const { sheet } = useOverlays.getState();
  const parentContent = sheet?.isClosing
    ? undefined
    : (sheet?.returnContent ?? sheet?.parentContent);
  useOverlays.setState({
    sheet: { ...options, id: ++lastSheetId, content, isClosing: false, parentContent },
  });
}

export function closeSheet(): void {
  updateSheet({ isClosing: true });
}

/** Closes the sheet without returning to its parent, as is needed before a navigation. */
export function closeAllSheets(): void {
  updateSheet({ isClosing: true, parentContent: undefined });
}

/** For a navigation that the user did not start in the sheet, whose unsaved input must stay. */
export function closeSheetsWithoutInput(): void {
  if (!useOverlays.getState().hasUnsavedInput) closeAllSheets();
}

/** Makes `returnContent` the parent of the sheets that replace the open one. */
export function setSheetReturnContent(returnContent: ReactElement): void {
  updateSheet({ returnContent });
}

/** Removes the sheet with `id` after its closing animation, and shows its parent. */
export function removeSheet(id: number): void {
  const { sheet } = useOverlays.getState();
  if (sheet?.id !== id) return;
  const content = sheet.parentContent;
  useOverlays.setState({
    sheet: content ? { id: ++lastSheetId, content, isClosing: false } : null,
  });
}

function updateSheet(changes: Partial<SheetState>): void {
  useOverlays.setState(({ sheet }) => ({ sheet: sheet && { ...sheet, ...changes } }));
}

export function askConfirmation(options: DialogOptions): Promise<boolean> {
  Keyboard.dismiss();
  useOverlays.getState().dialog?.resolve(false);
  return new Promise((resolve) => useOverlays.setState({ dialog: { ...options, resolve } }));
}

export function answerDialog(isConfirmed: boolean): void {
  useOverlays.getState().dialog?.resolve(isConfirmed);
  useOverlays.setState({ dialog: null });
}

export function showToast(options: ToastOptions): void {
  AccessibilityInfo.announceForAccessibility(options.message);
  Toast.show({ props: options });
}

/** Dismisses the keyboard, the toast and the dialog. An open sheet keeps its input. */
export function dismissTransientOverlays(): void {
  Keyboard.dismiss();
  Toast.hide();
  answerDialog(false);
}
