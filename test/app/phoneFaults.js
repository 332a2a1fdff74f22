import { StyleSheet } from 'react-native';
// React Native exports its list of styles nowhere else.
// eslint-disable-next-line @react-native/no-deep-imports
import NATIVE_STYLES from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';

// The stack navigator sets this on every platform.
const NOT_OURS = ['visibility'];

const faultsOf = (node, inText) => {
    if (typeof node === 'string') {
        return inText ? [] : [`"${node}" is outside a Text`];
    }
    const style = StyleSheet.flatten(node.props.style) ?? {};
    const children = node.children ?? [];
    return [
        ...Object.keys(style)
            .filter(name => !(name in NATIVE_STYLES) && !NOT_OURS.includes(name))
            .map(name => `a phone has no style ${name}`),
        ...(style.fontFamily === 'Ionicons' && children.includes('?')
            ? ['an icon’s name is unknown']
            : []),
        ...children.flatMap(child => faultsOf(child, node.type === 'Text')),
    ];
};

/** What a browser lets pass in a rendered tree, and a phone does not. */
export const phoneFaults = tree => [tree].flat().flatMap(node => faultsOf(node, false));
