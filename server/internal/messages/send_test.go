package messages_test

import (
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/app"
	"porchlight/server/internal/app/apptest"
	"porchlight/server/internal/messages"
	"porchlight/server/internal/realtime"
	"porchlight/server/internal/session"
	"porchlight/server/internal/store"
)

func TestSendStoresMessageWithServerTimeAndNextSequence(t *testing.T) {
	family := apptest.CreateFamily(t)
	family.Ana.SendText(family.GroupID, "first")
	family.Server.Clock.Advance(time.Minute)
	clientID := uuid.New()

	message := family.Ben.SendMessage(family.GroupID, object{"clientId": clientID, "text": "נגיע מחר עם Omar!"})

	require.Equal(t, api.Message{
		ID: message.ID, ClientID: clientID, GroupID: family.GroupID, SenderID: family.Ben.UserID, SenderName: "Ben",
		Sequence: 2, Revision: 2, Kind: "text", Text: new("נגיע מחר עם Omar!"), Reactions: []api.Reaction{},
		CreatedAt: time.Date(2027, time.March, 1, 12, 1, 0, 0, time.UTC),
	}, message)
}

func TestOrderFollowsSequenceWhenTheClockMovesBack(t *testing.T) {
	family := apptest.CreateFamily(t)
	question := family.Ana.SendText(family.GroupID, "question")
	family.Server.Clock.Advance(-48 * time.Hour)

	family.Ben.SendMessage(family.GroupID, object{"text": "reply", "replyToId": question.ID})

	require.Equal(t, []string{"question", "reply"}, apptest.ListTexts(family.Cleo.GetPage(family.GroupID, "/messages").Messages))
}

func TestConcurrentDuplicatesStoreOneMessage(t *testing.T) {
	family := apptest.CreateFamily(t)
	fields := object{"clientId": uuid.New(), "text": "once"}

	var senders sync.WaitGroup
	for range 10 {
		senders.Go(func() { family.Ben.SendMessage(family.GroupID, fields) })
	}
	senders.Wait()

	page := family.Cleo.GetPage(family.GroupID, "/messages")
	require.Equal(t, []string{"once"}, apptest.ListTexts(page.Messages))
	require.EqualValues(t, 1, page.Revision)
}

func TestRetryAfterServerRestartReturnsFirstMessage(t *testing.T) {
	family := apptest.CreateFamily(t)
	first := family.Ben.SendText(family.GroupID, "once")
	restarted := messages.NewService(family.Server.Pool, family.Server.Clock, realtime.NewHub(), nil, 1)

	retried, err := restarted.Send(session.Caller{UserID: family.Ben.UserID}, family.GroupID,
		api.NewMessage{ClientID: first.ClientID, Kind: "text", Text: new("once")})

	require.NoError(t, err)
	require.Equal(t, first, retried)
}

func TestDuplicateIsAcknowledgedAfterPostingWasForbidden(t *testing.T) {
	family := apptest.CreateFamily(t)
	fields := object{"clientId": uuid.New(), "text": "in time"}
	first := family.Ben.SendMessage(family.GroupID, fields)
	family.Ana.UpdateGroup(family.GroupID, object{"postingPolicy": "admins"})

	require.Equal(t, first, family.Ben.SendMessage(family.GroupID, fields))
}

func TestDuplicateFromRemovedMemberIsNotFound(t *testing.T) {
	family := apptest.CreateFamily(t)
	fields := object{"clientId": uuid.New(), "text": "hello"}
	family.Ben.SendMessage(family.GroupID, fields)
	family.Ana.RemoveMember(family.GroupID, family.Ben)

	family.Ben.PostMessage(family.GroupID, fields).RequireError(404, "not_found")
}

func TestClientIDFromAnotherGroupDoesNotRevealItsMessage(t *testing.T) {
	family := apptest.CreateFamily(t)
	fields := object{"clientId": uuid.New(), "text": "hello"}
	family.Ben.SendMessage(family.GroupID, fields)
	family.Ana.RemoveMember(family.GroupID, family.Ben)

	family.Ben.PostMessage(family.Ana.CreateGroup("Cousins", family.Ben), fields).RequireError(400, "invalid_request")
}

func TestClientIDIsScopedToItsSender(t *testing.T) {
	family := apptest.CreateFamily(t)
	first := family.Ben.SendText(family.GroupID, "from Ben")

	second := family.Cleo.SendMessage(family.GroupID, object{"clientId": first.ClientID, "text": "from Cleo"})

	require.Equal(t, "from Cleo", *second.Text)
}

func TestPostingPolicyDecidesWhoCanSend(t *testing.T) {
	family := apptest.CreateFamily(t)
	family.Ana.PutMember(family.GroupID, family.Ana, object{"canPost": false})
	family.Ana.PutMember(family.GroupID, family.Ben, object{"canPost": true})
	for policy, expectedStatuses := range map[string][]int{
		"all":      {201, 201, 201},
		"admins":   {201, 403, 403},
		"selected": {403, 201, 403},
	} {
		family.Ana.UpdateGroup(family.GroupID, object{"postingPolicy": policy})

		for index, sender := range []*apptest.Client{family.Ana, family.Ben, family.Cleo} {
			require.Equal(t, expectedStatuses[index], sender.PostMessage(family.GroupID, object{"text": "hi"}).Status, policy)
			require.Equal(t, expectedStatuses[index] == 201, sender.GetGroup(family.GroupID).PostingAllowed, policy)
		}
	}
}

func TestForbiddenSendDoesNotIncrementRevision(t *testing.T) {
	family := apptest.CreateFamily(t)
	family.Ana.UpdateGroup(family.GroupID, object{"postingPolicy": "admins"})

	family.Ben.PostMessage(family.GroupID, object{"text": "hi"}).RequireError(403, "posting_forbidden")

	require.Zero(t, family.Ben.GetGroup(family.GroupID).Revision)
}

func TestSendThatWaitsForARemovalIsNotPublishedToTheRemovedMember(t *testing.T) {
	family := apptest.CreateFamily(t)
	removed := family.Cleo.OpenSocket()
	removal, err := family.Server.Pool.Begin(t.Context())
	require.NoError(t, err)
	_, err = store.New(removal).LockGroup(t.Context(), family.GroupID)
	require.NoError(t, err)
	_, err = store.New(removal).DeleteMembership(t.Context(), family.GroupID, family.Cleo.UserID)
	require.NoError(t, err)
	sender := family.Ben.OpenSocket()

	sender.WriteMessage(family.GroupID, object{"text": "after the removal"})
	waitUntilBlockedOnLock(t, family.Server)
	require.NoError(t, removal.Commit(t.Context()))

	sender.RequireFrame("message.new")
	sender.RequireFrame("message.ack")
	require.Empty(t, removed.ReadPendingTypes())
}

func waitUntilBlockedOnLock(t *testing.T, server *apptest.Server) {
	t.Helper()
	require.Eventually(t, func() bool {
		var blocked bool
		err := server.Pool.QueryRow(t.Context(), `SELECT EXISTS (
			SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
		)`).Scan(&blocked)
		return err == nil && blocked
	}, 10*time.Second, 5*time.Millisecond)
}

func TestTextLimitCountsCodePoints(t *testing.T) {
	family := apptest.CreateFamily(t)

	family.Ben.PostMessage(family.GroupID, object{"text": strings.Repeat("😂", 4000)}).RequireStatus(201)
	family.Ben.PostMessage(family.GroupID, object{"text": strings.Repeat("😂", 4001)}).RequireError(422, "text_too_long")
}

func TestSendDropsNULCharacters(t *testing.T) {
	family := apptest.CreateFamily(t)

	require.Equal(t, " a\nb ", *family.Ben.SendText(family.GroupID, " a\x00\nb ").Text)
}

func TestSendRefusesMalformedMessages(t *testing.T) {
	family := apptest.CreateFamily(t)
	for name, fields := range map[string]object{
		"no text":               {},
		"blank text":            {"text": " \n\u00a0"},
		"nil clientId":          {"text": "a", "clientId": uuid.Nil},
		"text with mediaId":     {"text": "a", "mediaId": uuid.New()},
		"view-once text":        {"text": "a", "viewOnce": true},
		"photo without mediaId": {"kind": "photo"},
		"unknown replyToId":     {"text": "a", "replyToId": uuid.New()},
	} {
		require.Equal(t, 400, family.Ben.PostMessage(family.GroupID, fields).Status, name)
	}
	require.Zero(t, family.Ben.GetGroup(family.GroupID).Revision)
}

func TestReplyHoldsQuoteOfOriginal(t *testing.T) {
	family := apptest.CreateFamily(t)
	original := family.Ana.SendText(family.GroupID, "Who brings bread?")

	reply := family.Ben.SendMessage(family.GroupID, object{"text": "Me", "replyToId": original.ID})

	require.Equal(t, &api.Quote{
		ID: original.ID, Sequence: 1, Revision: 1, SenderID: family.Ana.UserID, SenderName: "Ana",
		Kind: "text", Text: new("Who brings bread?"),
	}, reply.ReplyTo)
}

func TestReplyCannotQuoteAnotherGroup(t *testing.T) {
	family := apptest.CreateFamily(t)
	private := family.Ana.SendText(family.Ana.CreateGroup("Private"), "secret")

	family.Ben.PostMessage(family.GroupID, object{"text": "a", "replyToId": private.ID}).RequireError(400, "invalid_request")
}

func TestRateLimitEndsAfterRetryAfter(t *testing.T) {
	family := apptest.CreateFamily(t, func(dependencies *app.Dependencies) { dependencies.Config.MessagesPerMinute = 1 })
	family.Ben.SendText(family.GroupID, "one")
	family.Ben.PostMessage(family.GroupID, object{"text": "two"}).RequireError(429, "rate_limited")

	family.Server.Clock.Advance(time.Minute)

	family.Ben.PostMessage(family.GroupID, object{"text": "two"}).RequireStatus(201)
}
