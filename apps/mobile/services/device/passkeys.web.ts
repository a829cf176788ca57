import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
  type PublicKeyCredentialCreationOptionsJSON,
  type PublicKeyCredentialRequestOptionsJSON,
} from '@simplewebauthn/browser';

/** A passkey belongs to a host name, so a page opened by its IP address can have none. */
export const canUsePasskeys = () =>
  browserSupportsWebAuthn() && !/^[\d.]+$|^\[/.test(location.hostname);

export const createPasskey = (options: unknown) =>
  startRegistration({ optionsJSON: options as PublicKeyCredentialCreationOptionsJSON });

export const presentPasskey = (options: unknown) =>
  startAuthentication({ optionsJSON: options as PublicKeyCredentialRequestOptionsJSON });
