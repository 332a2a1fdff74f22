import DateTimePickerModal from 'react-native-modal-datetime-picker';

const twoDigits = number => String(number).padStart(2, '0');

// The picker deals in the phone's local dates. Going through UTC would shift the day.
const localDate = day =>
    new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8)), 12);
const localDay = date =>
    `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;

const DatePicker = ({ visible, day, dark, onPick, onCancel }) => (
    <DateTimePickerModal
        isVisible={visible}
        mode="date"
        date={localDate(day)}
        isDarkModeEnabled={dark}
        themeVariant={dark ? 'dark' : 'light'}
        onConfirm={date => onPick(localDay(date))}
        onCancel={onCancel}
    />
);

export default DatePicker;
