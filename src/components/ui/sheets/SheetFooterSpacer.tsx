import { createContext, use, type ReactElement } from 'react';
import { View } from 'react-native';

/** The height of the scrolling content that a tall sheet's floating footer covers. */
export const FooterOverlapContext = createContext(0);

/** Ends the list of a `list` sheet, whose scroll view extends under the footer. */
export function SheetFooterSpacer(): ReactElement {
  return <View style={{ height: use(FooterOverlapContext) }} />;
}
