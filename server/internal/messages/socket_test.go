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
	family := apptest.CreateFamily(t)
	sender, recipient := family.Ben.OpenSocket(), family.Cleo.OpenSocket()
	clientID := uuid.New()

	sender.WriteMessage(family.GroupID, object{"clientId": clientID, "text": "Dinner at 7"})

	stored := recipient.ReadMessage("message.new")
	require.Equal(t, []api.Message{stored}, family.Cleo.GetPage(family.GroupID, "/messages").Messages)
	require.Equal(t, stored, sender.ReadMessage("message.new"))
	require.Equal(t, api.MessageAck{ClientID: clientID, Message: stored}, apptest.ReadData[api.MessageAck](sender, "message.ack"))
}

func TestAdministratorOutsideGroupGetsNoMessageEvent(t *testing.T) {
	family := apptest.CreateFamily(t)
	outsider := family.Server.CreateAdmin("Dan").OpenSocket()

	family.Ben.SendText(family.GroupID, "Surprise party")

	require.Empty(t, outsider.ReadPendingTypes())
}

func TestRetryAfterLostAckPublishesNoSecondEvent(t *testing.T) {
	family := apptest.CreateFamily(t)
	fields := object{"clientId": uuid.New(), "text": "milk"}
	first := family.Ben.SendMessage(family.GroupID, fields)
	sender, recipient := family.Ben.OpenSocket(), family.Cleo.OpenSocket()

	sender.WriteMessage(family.GroupID, fields)

	require.Equal(t, first, sender.ReadMessage("message.ack"))
	require.Empty(t, recipient.ReadPendingTypes())
}

func TestPipelinedSendsKeepTheirOrder(t *testing.T) {
	family := apptest.CreateFamily(t)
	sender := family.Ben.OpenSocket()

	for _, text := range []string{"flour", "eggs", "milk"} {
		sender.WriteMessage(family.GroupID, object{"text": text})
	}

	sender.ReadPendingTypes()
	require.Equal(t, []string{"flour", "eggs", "milk"}, apptest.ListTexts(family.Cleo.GetPage(family.GroupID, "/messages").Messages))
}

func TestConcurrentSendsArriveInSequenceOrderWithoutGaps(t *testing.T) {
	family := apptest.CreateFamily(t)
	recipient := family.Ana.OpenSocket()

	var senders sync.WaitGroup
	for index := range 40 {
		senders.Go(func() { family.Ben.SendText(family.GroupID, fmt.Sprint(index)) })
	}
	senders.Wait()

	for expectedSequence := int64(1); expectedSequence <= 40; expectedSequence++ {
		require.Equal(t, expectedSequence, recipient.ReadMessage("message.new").Sequence)
	}
}

func TestSocketAcceptsLongestTextAsJSONEscapes(t *testing.T) {
	family := apptest.CreateFamily(t)
	sender := family.Ben.OpenSocket()

	sender.WriteMessage(family.GroupID, object{"text": json.RawMessage(`"` + strings.Repeat(`\ud83d\ude02`, 4000) + `"`)})

	require.Equal(t, strings.Repeat("😂", 4000), *sender.ReadMessage("message.new").Text)
}

func TestSocketRejectsInvalidMessagesAndStaysOpen(t *testing.T) {
	family := apptest.CreateFamily(t)
	sender := family.Ben.OpenSocket()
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

		sender.WriteMessage(family.GroupID, testCase.fields)

		expected := api.MessageRejection{ClientID: clientID, Status: testCase.expectedStatus, Code: testCase.expectedCode}
		require.Equal(t, expected, apptest.ReadData[api.MessageRejection](sender, "message.rejected"), name)
	}
}

func TestSocketAndHTTPShareTheRateLimitOfADevice(t *testing.T) {
	family := apptest.CreateFamily(t, func(dependencies *app.Dependencies) { dependencies.Config.MessagesPerMinute = 2 })
	family.Ben.SendText(family.GroupID, "one")
	family.Ben.SendText(family.GroupID, "two")
	sender := family.Ben.OpenSocket()
	clientID := uuid.New()

	sender.WriteMessage(family.GroupID, object{"clientId": clientID, "text": "three"})

	expected := api.MessageRejection{ClientID: clientID, Status: 429, Code: "rate_limited", RetryAfterSeconds: new(30)}
	require.Equal(t, expected, apptest.ReadData[api.MessageRejection](sender, "message.rejected"))
}

func TestRemovedMemberWithOpenSocketGetsNoLaterEvent(t *testing.T) {
	family := apptest.CreateFamily(t)
	removed := family.Cleo.OpenSocket()

	family.Ana.RemoveMember(family.GroupID, family.Cleo)
	family.Ben.SendText(family.GroupID, "after the removal")

	require.Equal(t, []string{"membership.changed"}, removed.ReadPendingTypes())
}

func TestRemovedMemberWithOpenSocketCannotSend(t *testing.T) {
	family := apptest.CreateFamily(t)
	removed := family.Cleo.OpenSocket()
	family.Ana.RemoveMember(family.GroupID, family.Cleo)
	removed.RequireFrame("membership.changed")

	removed.WriteMessage(family.GroupID, object{"text": "still here?"})

	require.Equal(t, 404, apptest.ReadData[api.MessageRejection](removed, "message.rejected").Status)
}

func TestTypingReachesOnlyOtherMembers(t *testing.T) {
	family := apptest.CreateFamily(t)
	typist, member, outsider := family.Ben.OpenSocket(), family.Cleo.OpenSocket(), family.Server.CreateMember("Dan").OpenSocket()

	typist.Write("typing.start", object{"groupId": family.GroupID})

	require.Empty(t, typist.ReadPendingTypes())
	require.Empty(t, outsider.ReadPendingTypes())
	expected := api.Typist{GroupID: family.GroupID, UserID: family.Ben.UserID, DisplayName: "Ben"}
	require.Equal(t, expected, apptest.ReadData[api.Typist](member, "typing.started"))
}

func TestTypingOfNonMemberIsDropped(t *testing.T) {
	family := apptest.CreateFamily(t)
	member, outsider := family.Cleo.OpenSocket(), family.Server.CreateMember("Dan").OpenSocket()

	outsider.Write("typing.start", object{"groupId": family.GroupID})

	require.Empty(t, outsider.ReadPendingTypes())
	require.Empty(t, member.ReadPendingTypes())
}

func TestTypingIsThrottledToOnceInTwoSeconds(t *testing.T) {
	family := apptest.CreateFamily(t)
	typist, member := family.Ben.OpenSocket(), family.Cleo.OpenSocket()

	for range 4 {
		typist.Write("typing.start", object{"groupId": family.GroupID})
		typist.ReadPendingTypes()
		family.Server.Clock.Advance(time.Second)
	}

	require.Equal(t, []string{"typing.started", "typing.started"}, member.ReadPendingTypes())
}

func TestActiveSocketUpdatesLastSeenTime(t *testing.T) {
	family := apptest.CreateFamily(t)
	socket := family.Ben.OpenSocket()
	family.Server.Clock.Advance(5 * time.Minute)

	socket.ReadPendingTypes()

	var lastSeenAt time.Time
	row := family.Server.Pool.QueryRow(t.Context(), "SELECT last_seen_at FROM devices WHERE id = $1", family.Ben.DeviceID)
	require.NoError(t, row.Scan(&lastSeenAt))
	require.Equal(t, time.Date(2027, time.March, 1, 12, 5, 0, 0, time.UTC), lastSeenAt)
}

func TestSendDuringDatabaseOutageIsRejectedAsRetryable(t *testing.T) {
	family := apptest.CreateFamily(t)
	socket := family.Ben.OpenSocket()
	family.Server.Pool.Close()

	socket.WriteMessage(family.GroupID, object{"text": "hello"})

	require.GreaterOrEqual(t, apptest.ReadData[api.MessageRejection](socket, "message.rejected").Status, 500)
	require.Empty(t, socket.ReadPendingTypes())
}
