package messages_test

import (
	"encoding/json"
	"fmt"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/app"
	"porchlight/server/internal/app/apptest"
)

func TestSocketSendReachesMembersAndIsAcknowledged(t *testing.T) {
	f := createFamily(t)
	sender, recipient := f.ben.OpenSocket(), f.cleo.OpenSocket()
	clientID := uuid.New()

	sender.WriteMessage(f.groupID, object{"clientId": clientID, "text": "Dinner at 7"})

	stored := recipient.ReadMessage("message.new")
	require.Equal(t, []api.Message{stored}, f.cleo.GetPage(f.groupID, "/messages").Messages)
	require.Equal(t, stored, sender.ReadMessage("message.new"))
	require.Equal(t, api.MessageAck{ClientID: clientID, Message: stored}, apptest.ReadData[api.MessageAck](sender, "message.ack"))
}

func TestAdministratorOutsideGroupGetsNoMessageEvent(t *testing.T) {
	f := createFamily(t)
	outsider := f.server.CreateAdmin("Dan").OpenSocket()

	f.ben.SendText(f.groupID, "Surprise party")

	require.Empty(t, outsider.ReadPendingTypes())
}

func TestRetryAfterLostAckPublishesNoSecondEvent(t *testing.T) {
	f := createFamily(t)
	fields := object{"clientId": uuid.New(), "text": "milk"}
	first := f.ben.SendMessage(f.groupID, fields)
	sender, recipient := f.ben.OpenSocket(), f.cleo.OpenSocket()

	sender.WriteMessage(f.groupID, fields)

	require.Equal(t, first, sender.ReadMessage("message.ack"))
	require.Empty(t, recipient.ReadPendingTypes())
}

func TestPipelinedSendsKeepTheirOrder(t *testing.T) {
	f := createFamily(t)
	sender := f.ben.OpenSocket()

	for _, text := range []string{"flour", "eggs", "milk"} {
		sender.WriteMessage(f.groupID, object{"text": text})
	}

	sender.ReadPendingTypes()
	require.Equal(t, []string{"flour", "eggs", "milk"}, apptest.ListTexts(f.cleo.GetPage(f.groupID, "/messages").Messages))
}

func TestConcurrentSendsArriveInSequenceOrderWithoutGaps(t *testing.T) {
	f := createFamily(t)
	recipient := f.ana.OpenSocket()

	var senders sync.WaitGroup
	for index := range 40 {
		senders.Go(func() { f.ben.SendText(f.groupID, fmt.Sprint(index)) })
	}
	senders.Wait()

	for expectedSequence := int64(1); expectedSequence <= 40; expectedSequence++ {
		require.Equal(t, expectedSequence, recipient.ReadMessage("message.new").Sequence)
	}
}

func TestSocketAcceptsLongestTextAsJSONEscapes(t *testing.T) {
	f := createFamily(t)
	sender := f.ben.OpenSocket()

	sender.WriteMessage(f.groupID, object{"text": json.RawMessage(`"` + strings.Repeat(`\ud83d\ude02`, 4000) + `"`)})

	require.Equal(t, strings.Repeat("😂", 4000), *sender.ReadMessage("message.new").Text)
}

func TestSocketRejectsInvalidMessagesAndStaysOpen(t *testing.T) {
	f := createFamily(t)
	sender := f.ben.OpenSocket()
	for name, testCase := range map[string]struct {
		fields         object
		expectedStatus int
		expectedCode   api.ErrorCode
	}{
		"unknown kind":        {object{"kind": "sticker", "text": "a"}, 400, "invalid_request"},
		"text of wrong type":  {object{"text": 7}, 400, "invalid_request"},
		"malformed replyToId": {object{"text": "a", "replyToId": "7"}, 400, "invalid_request"},
		"text too long":       {object{"text": strings.Repeat("😂", 4001)}, 422, "text_too_long"},
	} {
		clientID := uuid.New()
		testCase.fields["clientId"] = clientID

		sender.WriteMessage(f.groupID, testCase.fields)

		expected := api.MessageRejection{ClientID: clientID, Status: testCase.expectedStatus, Code: testCase.expectedCode}
		require.Equal(t, expected, apptest.ReadData[api.MessageRejection](sender, "message.rejected"), name)
	}
}

func TestSocketAndHTTPShareTheRateLimitOfADevice(t *testing.T) {
	f := createFamily(t, func(dependencies *app.Dependencies) { dependencies.Config.MessagesPerMinute = 2 })
	f.ben.SendText(f.groupID, "one")
	f.ben.SendText(f.groupID, "two")
	sender := f.ben.OpenSocket()
	clientID := uuid.New()

	sender.WriteMessage(f.groupID, object{"clientId": clientID, "text": "three"})

	expected := api.MessageRejection{ClientID: clientID, Status: 429, Code: "rate_limited", RetryAfterSeconds: new(30)}
	require.Equal(t, expected, apptest.ReadData[api.MessageRejection](sender, "message.rejected"))
}

func TestRemovedMemberWithOpenSocketGetsNoLaterEvent(t *testing.T) {
	f := createFamily(t)
	removed := f.cleo.OpenSocket()

	f.ana.RemoveMember(f.groupID, f.cleo)
	f.ben.SendText(f.groupID, "after the removal")

	require.Equal(t, []string{"membership.changed"}, removed.ReadPendingTypes())
}

func TestRemovedMemberWithOpenSocketCannotSend(t *testing.T) {
	f := createFamily(t)
	removed := f.cleo.OpenSocket()
	f.ana.RemoveMember(f.groupID, f.cleo)
	removed.RequireFrame("membership.changed")

	removed.WriteMessage(f.groupID, object{"text": "still here?"})

	require.Equal(t, 404, apptest.ReadData[api.MessageRejection](removed, "message.rejected").Status)
}

func TestTypingReachesOnlyOtherMembers(t *testing.T) {
	f := createFamily(t)
	typist, member, outsider := f.ben.OpenSocket(), f.cleo.OpenSocket(), f.server.CreateMember("Dan").OpenSocket()

	typist.Write("typing.start", object{"groupId": f.groupID})

	require.Empty(t, typist.ReadPendingTypes())
	require.Empty(t, outsider.ReadPendingTypes())
	expected := api.Typist{GroupID: f.groupID, UserID: f.ben.UserID, DisplayName: "Ben"}
	require.Equal(t, expected, apptest.ReadData[api.Typist](member, "typing.started"))
}

func TestTypingOfNonMemberIsDropped(t *testing.T) {
	f := createFamily(t)
	member, outsider := f.cleo.OpenSocket(), f.server.CreateMember("Dan").OpenSocket()

	outsider.Write("typing.start", object{"groupId": f.groupID})

	require.Empty(t, outsider.ReadPendingTypes())
	require.Empty(t, member.ReadPendingTypes())
}

func TestTypingIsThrottledToOnceInTwoSeconds(t *testing.T) {
	f := createFamily(t)
	typist, member := f.ben.OpenSocket(), f.cleo.OpenSocket()

	for range 4 {
		typist.Write("typing.start", object{"groupId": f.groupID})
		typist.ReadPendingTypes()
		f.server.Clock.Advance(time.Second)
	}

	require.Equal(t, []string{"typing.started", "typing.started"}, member.ReadPendingTypes())
}
