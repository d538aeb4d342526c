// Package contact normalises the e-mail addresses and phone numbers that identify users.
package contact

import (
	"net/mail"
	"strings"
	"unicode"

	"github.com/nyaruka/phonenumbers"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
	"porchlight/server/internal/usertext"
)

const maxEmailBytes = 254

// Normalize returns a lower-case e-mail address or an E.164 phone number, or `contact_invalid`.
func Normalize(input string) (string, error) {
	cleaned := usertext.CleanIdentifier(strings.ToLower(usertext.CleanIdentifier(input)))
	normalize := normalizePhoneNumber
	if IsEmail(cleaned) {
		normalize = normalizeEmail
	}
	normalized, isValid := normalize(cleaned)
	if !isValid {
		return "", apperror.New(api.ErrorCodeContactInvalid,
			"contact must be an e-mail address or a phone number with its country code")
	}
	return normalized, nil
}

// IsEmail reports whether a normalised contact is an e-mail address.
func IsEmail(contact string) bool { return strings.Contains(contact, "@") }

// RequireReachable returns `sms_unavailable` for a phone number when the server cannot send SMS.
func RequireReachable(contact string, canSendSMS bool) error {
	if !canSendSMS && !IsEmail(contact) {
		return apperror.New(api.ErrorCodeSmsUnavailable,
			"a phone number cannot receive sign-in codes, because SMS_WEBHOOK_URL is not set")
	}
	return nil
}

// normalizeEmail also accepts the forms "mailto:address" and "Name <address>".
func normalizeEmail(input string) (string, bool) {
	parsed, err := mail.ParseAddress(strings.TrimPrefix(input, "mailto:"))
	if err != nil {
		return "", false
	}
	address := parsed.Address
	_, domain, _ := strings.Cut(address, "@")
	needsQuoting := (&mail.Address{Address: address}).String() != "<"+address+">"
	isValid := len(address) <= maxEmailBytes && strings.Contains(domain, ".") && !strings.HasPrefix(domain, "[") &&
		!needsQuoting && usertext.CleanIdentifier(address) == address && !strings.ContainsFunc(address, isBlank)
	return address, isValid
}

func isBlank(r rune) bool { return unicode.IsSpace(r) || unicode.IsControl(r) }

// normalizePhoneNumber needs a country code. The app adds it to national numbers.
func normalizePhoneNumber(input string) (string, bool) {
	input = strings.TrimPrefix(input, "tel:")
	if digits, hasExitCode := strings.CutPrefix(input, "00"); hasExitCode {
		input = "+" + digits
	}
	number, err := phonenumbers.Parse(input, phonenumbers.UNKNOWN_REGION)
	if err != nil || strings.ContainsFunc(input, unicode.IsLetter) || number.GetExtension() != "" ||
		phonenumbers.IsPossibleNumberWithReason(number) != phonenumbers.IS_POSSIBLE {
		return "", false
	}
	// Each parse strips one national prefix, so a number with a repeated prefix has no stable form.
	normalized := phonenumbers.Format(number, phonenumbers.E164)
	reparsed, err := phonenumbers.Parse(normalized, phonenumbers.UNKNOWN_REGION)
	return normalized, err == nil && phonenumbers.Format(reparsed, phonenumbers.E164) == normalized
}
