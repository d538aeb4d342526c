package realtime

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight/server/internal/apperror"
)

func FuzzParseFrame(fuzzer *testing.F) {
	for _, seed := range []string{
		`{"type":"ping"}`,
		`{"type":"session.authenticate","data":{"token":"a"}}`,
		`{"type":"message.send","data":{"groupId":"7b1c2a52-3f0e-4f0b-9d55-0c5a4b1e9a01",` +
			`"clientId":"7b1c2a52-3f0e-4f0b-9d55-0c5a4b1e9a02","kind":"text","text":"\ud83d"}}`,
		`{"type":"message.send","data":{"clientId":7,"text":[]}}`,
		`{"type":"message.send","data":null}`,
		`[`,
	} {
		fuzzer.Add([]byte(seed))
	}
	fuzzer.Fuzz(func(t *testing.T, payload []byte) {
		if _, err := parseToken(payload); err == nil {
			require.True(t, json.Valid(payload))
		}
		frame, err := parseFrame(payload)
		if err != nil {
			return
		}
		_, message, err := parseMessage(frame.Data)
		if err != nil {
			require.Equal(t, 400, buildRejection(message.ClientID, apperror.Classify(err)).Data.Status)
		} else if message.Text != nil {
			require.Equal(t, strings.ToValidUTF8(*message.Text, ""), *message.Text)
		}
	})
}
