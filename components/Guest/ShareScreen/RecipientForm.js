import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../constants/theme';
import AppText from '../../Common/AppText';
import Icon from '../../Common/Icon';
import TextField from '../../Common/TextField';
import Touchable from '../../Common/Touchable';
import GuestButton from '../GuestButton';
import { useGuest } from '../GuestContext';
import PanelMessage from './PanelMessage';

const EMAIL_DOMAINS = ['@gmail.com', '@icloud.com', '@yahoo.com', '@outlook.com'];

// The keyboard must not learn or suggest an earlier guest's address.
const NO_AUTOFILL = {
  autoComplete: 'off',
  autoCorrect: false,
  autoCapitalize: 'none',
  spellCheck: false,
  importantForAutofill: 'no',
  textContentType: 'none',
};

/** `recipientForm` is the result of `useRecipientForm`. */
const RecipientForm = ({ channel, recipientForm, onInteraction }) => {
  const { theme, translate } = useGuest();
  const { form, consentText, isSending, updateForm, submitForm } = recipientForm;
  const label = translate(`share.${channel}.label`);

  if (form.outcomeKey) {
    return (
      <>
        <PanelMessage icon="checkmark-circle" tone="success" message={translate(form.outcomeKey)} />
        <GuestButton
          variant="secondary"
          title={translate('share.sendAnother')}
          onPress={() => updateForm({ outcomeKey: null })}
        />
      </>
    );
  }

  return (
    <View style={styles.form}>
      <TextField
        isLarge
        isLabelHidden
        label={label}
        placeholder={label}
        value={form.text}
        error={form.errorKey && translate(form.errorKey)}
        focusColor={theme.textColor}
        inputMode={channel === 'email' ? 'email' : 'tel'}
        enterKeyHint="done"
        // The selection menu reaches the owner's clipboard, a web search and the share sheet.
        contextMenuHidden
        onChangeText={(text) => {
          updateForm({ text });
          onInteraction();
        }}
        {...NO_AUTOFILL}
      />
      {channel === 'email' && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
          style={styles.domainScroller}
          contentContainerStyle={styles.domains}
        >
          {EMAIL_DOMAINS.map((domain) => (
            <Touchable
              key={domain}
              hitSlop={spacing.sm}
              onPress={() => updateForm({ text: form.text.trim().split('@')[0] + domain })}
              style={styles.domain}
            >
              <AppText variant="guestBody" tone="textSecondary">
                {domain}
              </AppText>
            </Touchable>
          ))}
        </ScrollView>
      )}
      <Touchable
        role="checkbox"
        aria-checked={form.hasConsent}
        onPress={() => updateForm({ hasConsent: !form.hasConsent })}
        style={styles.consent}
      >
        <Icon
          name={form.hasConsent ? 'checkbox' : 'square-outline'}
          size={38}
          color={form.hasConsent ? theme.textColor : colors.textMuted}
        />
        <AppText variant="guestBody" tone="textSecondary" style={styles.consentText}>
          {consentText}
        </AppText>
      </Touchable>
      <GuestButton
        icon="paper-plane"
        title={translate('share.send')}
        isLoading={isSending}
        onPress={submitForm}
        style={styles.sendButton}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  form: { flexGrow: 1, gap: spacing.md },
  domainScroller: { flexGrow: 0 },
  domains: { gap: spacing.sm },
  domain: {
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.pill,
  },
  consent: {
    minHeight: sizes.guestTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  consentText: { flex: 1 },
  sendButton: { marginTop: 'auto' },
});

export default RecipientForm;
