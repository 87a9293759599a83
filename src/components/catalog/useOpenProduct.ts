import { StackActions, useNavigation } from '@react-navigation/native';

/** Pushes Product detail. From another product's page, `navigate` would replace that page. */
export function useOpenProduct() {
  const navigation = useNavigation();

  return function openProduct(productId: string) {
    // The screen loses focus at the first push, so a double tap opens one page.
    if (navigation.isFocused()) navigation.dispatch(StackActions.push('Product', { productId }));
  };
}
