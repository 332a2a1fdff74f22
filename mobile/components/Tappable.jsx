import { Pressable, StyleSheet } from 'react-native';

/** Anything that can be pressed: a button to screen readers, dimmed while it is held. */
const Tappable = ({ label, role = 'button', style, disabled, onPress, ...props }) => (
    <Pressable
        role={role}
        aria-label={label}
        disabled={disabled}
        onPress={onPress && (() => onPress())}
        style={({ pressed }) => [disabled && styles.disabled, style, pressed && styles.pressed]}
        {...props}
    />
);

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.5 } });

export default Tappable;
