import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { accountAddressSchema, SIGN_IN_CODE_MINUTES } from '@tackline/domain';
import { ActionButton, SubmitButton } from '../../components';
import { requestSignInCode } from '../../src/api/account';
import { useServices } from '../../src/context/ServicesContext';
import { useBackButton } from '../../src/hooks/useBackButton';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import LoginEmailField from './LoginEmailField';
import ResendButton from './ResendButton';
import WelcomePage from './WelcomePage';

/** Asks for an address and mails it a code. Then `children(email)` takes the code. */
const MailedCodeFlow = ({ title, hint, children }) => {
    const services = useServices();
    const navigation = useNavigation();
    const form = useSchemaForm(accountAddressSchema, { email: useRoute().params?.email ?? '' });
    const [sentTo, setSentTo] = useState(null);
    const changeAddress = () => setSentTo(null);
    useBackButton(changeAddress, Boolean(sentTo));

    const send = async ({ email }) => {
        await requestSignInCode(services, email);
        setSentTo(email);
    };

    return sentTo ? (
        <WelcomePage
            key="code"
            title="Check your mail"
            onBack={changeAddress}
            hint={`We sent a code to ${sentTo}. It lasts ${SIGN_IN_CODE_MINUTES} minutes.`}
        >
            {children(sentTo)}
            <ResendButton justSent onResend={() => send({ email: sentTo })} />
            <ActionButton
                look="quiet"
                compact
                title="Use another address"
                onPress={changeAddress}
            />
        </WelcomePage>
    ) : (
        <WelcomePage key="address" title={title} hint={hint} onBack={navigation.goBack}>
            <LoginEmailField
                form={form}
                enterKeyHint="send"
                onSubmitEditing={form.submitWith(send)}
            />
            <SubmitButton form={form} title="Send code" onSubmit={send} />
            <ActionButton
                look="quiet"
                compact
                title="Back to sign in"
                onPress={navigation.goBack}
            />
        </WelcomePage>
    );
};

export default MailedCodeFlow;
