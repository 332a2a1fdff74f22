import { createPortal } from 'react-dom';

const DatePicker = ({ visible, day, dark, onPick, onCancel }) =>
    visible &&
    createPortal(
        <dialog
            ref={dialog => dialog?.showModal()}
            className={dark ? 'dark' : 'light'}
            aria-label="Choose a date"
            onCancel={onCancel}
        >
            <form action={values => onPick(values.get('day'))}>
                <input
                    type="date"
                    name="day"
                    aria-label="Date"
                    defaultValue={day}
                    max="9999-12-31"
                    required
                />
                <button type="button" onClick={onCancel}>
                    Cancel
                </button>
                <button type="submit">OK</button>
            </form>
        </dialog>,
        document.body,
    );

export default DatePicker;
