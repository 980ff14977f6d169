import type { Language } from '@himma/contract';
import { createContext, useContext, type ComponentType, type Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

export interface PaymentViewProps {
  url: string;
  /** The view's name for a screen reader. */
  title: string;
  /** Asked before each navigation. False stops it. */
  mayOpen(url: string): boolean;
  /** The address of the page that is now showing. */
  onOpened(url: string): void;
  onFailure(): void;
}

export interface DatePickerProps {
  mode: 'date' | 'datetime';
  /** Moments, which the picker shows in Baghdad time. */
  value: Date;
  min?: Date;
  max?: Date;
  language: Language;
  words: { title: string; confirm: string; cancel: string };
  onPick(value: Date): void;
  onCancel(): void;
}

export interface PickedPhoto {
  uri: string;
  /** What this platform's FormData takes as a file. */
  file: Blob | { uri: string; name: string; type: string };
}

/** The parts that only a phone has. Each entry point hands in its own. */
export interface Device {
  /** The device's language tag, for the very first screen. */
  locale: string;
  PaymentView: ComponentType<PaymentViewProps>;
  /** Open for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  /** A text input that lifts its bottom sheet above the keyboard. */
  SheetInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
  /** Shrunk photos; none if the user cancels. */
  pickPhotos(most: number): Promise<PickedPhoto[] | 'refused' | 'failed'>;
  share(message: string): Promise<unknown>;
}

/** Calls back with the device's push token, now and whenever it changes. Returns how to stop. */
export type PushTokenSource = (onToken: (token: string) => void) => () => void;

export const DeviceContext = createContext<Device | null>(null);

export const useDevice = () => useContext(DeviceContext)!;
