const libraryMock = jest.requireActual('@lodev09/react-native-true-sheet/mock');

/** Adds the events that end a native animation, which the library's mock omits. */
export class TrueSheet extends libraryMock.TrueSheet {
  present = async (): Promise<void> => this.props.onDidPresent?.();
  dismiss = async (): Promise<void> => this.props.onDidDismiss?.();
}

export const { TrueSheetProvider } = libraryMock;
