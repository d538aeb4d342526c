package messages_test

import (
	"encoding/json"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/app/apptest"
)

func TestDeleteErasesTextAndReactions(t *testing.T) {
	family := apptest.CreateFamily(t)
	message := family.Ben.SendText(family.GroupID, "secret")
	family.Cleo.SetReaction(message, "👍")
	socket := family.Cleo.OpenSocket()

	family.Ben.DeleteMessage(message)

	expected := message
	expected.Text, expected.Revision, expected.DeletedAt = nil, 3, &apptest.StartTime
	require.Equal(t, expected, socket.ReadMessage("message.deleted"))
	require.Equal(t, []api.Message{expected}, family.Cleo.GetPage(family.GroupID, "/messages").Messages)
}

func TestNoResponseHoldsTheTextOfADeletedQuote(t *testing.T) {
	family := apptest.CreateFamily(t)
	original := family.Ben.SendText(family.GroupID, "secret")
	family.Ana.SendMessage(family.GroupID, object{"text": "earlier reply", "replyToId": original.ID})

	family.Ben.DeleteMessage(original)
	draftedReply := family.Cleo.SendMessage(family.GroupID, object{"text": "later reply", "replyToId": original.ID})

	require.NotNil(t, draftedReply.ReplyTo.DeletedAt)
	for _, suffix := range []string{"", "/messages", "/changes?afterRevision=0"} {
		require.NotContains(t, string(family.Cleo.Get(apptest.FormatGroupPath(family.GroupID, suffix)).RequireStatus(200).Body), "secret")
	}
}

func TestRepeatedDeleteKeepsRevision(t *testing.T) {
	family := apptest.CreateFamily(t)
	message := family.Ben.SendText(family.GroupID, "oops")
	family.Ben.DeleteMessage(message)

	family.Ben.DeleteMessage(message)

	require.EqualValues(t, 2, family.Ben.GetGroup(family.GroupID).Revision)
}

func TestMemberCannotDeleteAnotherMembersMessage(t *testing.T) {
	family := apptest.CreateFamily(t)
	message := family.Ben.SendText(family.GroupID, "mine")

	family.Cleo.Delete(apptest.FormatMessagePath(message, "")).RequireError(403, "forbidden")
}

func TestAdministratorRemovesMessageWithAuditEntry(t *testing.T) {
	family := apptest.CreateFamily(t)
	message := family.Ben.SendText(family.GroupID, "rude")
	socket := family.Ana.OpenSocket()

	family.Ana.DeleteMessage(message)

	require.True(t, socket.ReadMessage("message.deleted").RemovedByAdmin)
	socket.RequireFrame("admin.changed")
	require.Contains(t, family.Server.ListAuditSummaries(), "Ana message_removed Ben Family")
}

func TestAdministratorsOwnDeletionIsNotModeration(t *testing.T) {
	family := apptest.CreateFamily(t)

	family.Ana.DeleteMessage(family.Ana.SendText(family.GroupID, "oops"))

	require.False(t, family.Ben.GetGroup(family.GroupID).LastMessage.RemovedByAdmin)
}

func TestMessageIsNotFoundForAdministratorOutsideItsGroup(t *testing.T) {
	family := apptest.CreateFamily(t)
	message := family.Ben.SendText(family.GroupID, "private")
	outsider := family.Server.CreateAdmin("Dan")

	outsider.Delete(apptest.FormatMessagePath(message, "")).RequireError(404, "not_found")
	outsider.EditMessage(message, "mine").RequireError(404, "not_found")
	outsider.Put(apptest.FormatMessagePath(message, "/reaction"), object{"emoji": "👍"}).RequireError(404, "not_found")
	outsider.Delete(apptest.FormatMessagePath(message, "/reaction")).RequireError(404, "not_found")
}

func TestEditReplacesTextAndKeepsSequence(t *testing.T) {
	family := apptest.CreateFamily(t)
	message := family.Ben.SendText(family.GroupID, "at 6")
	socket := family.Cleo.OpenSocket()
	family.Server.Clock.Advance(24 * time.Hour)

	edited := apptest.Decode[api.Message](family.Ben.EditMessage(message, "at 7"), 200)

	expected := message
	expected.Text, expected.Revision, expected.EditedAt = new("at 7"), 2, new(family.Server.Clock.Now())
	require.Equal(t, expected, edited)
	require.Equal(t, expected, socket.ReadMessage("message.updated"))
}

func TestQuoteFollowsEdit(t *testing.T) {
	family := apptest.CreateFamily(t)
	original := family.Ben.SendText(family.GroupID, "at 6")
	family.Cleo.SendMessage(family.GroupID, object{"text": "ok", "replyToId": original.ID})

	family.Ben.EditMessage(original, "at 7").RequireStatus(200)

	require.Equal(t, "at 7", *family.Ana.GetGroup(family.GroupID).LastMessage.ReplyTo.Text)
}

func TestEditWithSameTextChangesNothing(t *testing.T) {
	family := apptest.CreateFamily(t)
	message := family.Ben.SendText(family.GroupID, "at 6")

	require.Equal(t, message, apptest.Decode[api.Message](family.Ben.EditMessage(message, "at 6"), 200))
}

func TestEditIsRefusedAfter24Hours(t *testing.T) {
	family := apptest.CreateFamily(t)
	message := family.Ben.SendText(family.GroupID, "at 6")
	family.Server.Clock.Advance(24*time.Hour + time.Second)

	family.Ben.EditMessage(message, "at 7").RequireError(403, "edit_window_closed")
}

func TestAdministratorCannotEditAnotherMembersMessage(t *testing.T) {
	family := apptest.CreateFamily(t)

	family.Ana.EditMessage(family.Ben.SendText(family.GroupID, "at 6"), "at 7").RequireError(403, "forbidden")
}

func TestEditRequiresPermissionToPost(t *testing.T) {
	family := apptest.CreateFamily(t)
	message := family.Ben.SendText(family.GroupID, "at 6")
	family.Ana.UpdateGroup(family.GroupID, object{"postingPolicy": "admins"})

	family.Ben.EditMessage(message, "at 7").RequireError(403, "posting_forbidden")
}

func TestEditValidatesText(t *testing.T) {
	family := apptest.CreateFamily(t)
	message := family.Ben.SendText(family.GroupID, "at 6")

	family.Ben.EditMessage(message, " ").RequireError(400, "invalid_request")
	family.Ben.EditMessage(message, strings.Repeat("a", 4001)).RequireError(422, "text_too_long")
}

func TestDeletedMessageAcceptsNoEditOrReaction(t *testing.T) {
	family := apptest.CreateFamily(t)
	message := family.Ben.SendText(family.GroupID, "gone")
	family.Ben.DeleteMessage(message)

	family.Ben.EditMessage(message, "back").RequireError(409, "message_deleted")
	family.Cleo.Put(apptest.FormatMessagePath(message, "/reaction"), object{"emoji": "👍"}).RequireError(409, "message_deleted")
}

func TestNewReactionReplacesThePreviousOne(t *testing.T) {
	family := apptest.CreateFamily(t)
	message := family.Ben.SendText(family.GroupID, "news")
	family.Cleo.SetReaction(message, "👍")
	socket := family.Ben.OpenSocket()

	family.Cleo.SetReaction(message, "❤️")

	require.Equal(t, []api.Reaction{{UserID: family.Cleo.UserID, Emoji: "❤️"}}, socket.ReadMessage("reaction.changed").Reactions)
}

func TestRepeatedReactionPublishesNothing(t *testing.T) {
	family := apptest.CreateFamily(t)
	message := family.Ben.SendText(family.GroupID, "news")
	first := family.Cleo.SetReaction(message, "👍")
	socket := family.Ben.OpenSocket()

	require.Equal(t, first, family.Cleo.SetReaction(message, "👍"))
	require.Empty(t, socket.ReadPendingTypes())
}

func TestRemoveReactionKeepsOthersAndIsIdempotent(t *testing.T) {
	family := apptest.CreateFamily(t)
	message := family.Ben.SendText(family.GroupID, "news")
	family.Ana.SetReaction(message, "🙏")
	family.Cleo.SetReaction(message, "👍")

	for range 2 {
		result := apptest.Decode[api.Message](family.Cleo.Delete(apptest.FormatMessagePath(message, "/reaction")), 200)

		require.Equal(t, []api.Reaction{{UserID: family.Ana.UserID, Emoji: "🙏"}}, result.Reactions)
		require.EqualValues(t, 4, result.Revision)
	}
}

func TestMemberWhoCannotPostCanReact(t *testing.T) {
	family := apptest.CreateFamily(t)
	family.Ana.UpdateGroup(family.GroupID, object{"postingPolicy": "admins"})

	require.Len(t, family.Ben.SetReaction(family.Ana.SendText(family.GroupID, "news"), "👍").Reactions, 1)
}

func TestConcurrentChangesArePublishedInRevisionOrder(t *testing.T) {
	family := apptest.CreateFamily(t)
	message := family.Ben.SendText(family.GroupID, "news")
	socket := family.Ben.OpenSocket()

	var writers sync.WaitGroup
	for _, member := range []*apptest.Client{family.Ana, family.Ben, family.Cleo} {
		writers.Go(func() { member.SetReaction(message, "👍") })
		writers.Go(func() { member.SendText(family.GroupID, "great") })
	}
	writers.Wait()

	for expectedRevision := int64(2); expectedRevision <= 7; expectedRevision++ {
		var event api.MessageEvent
		require.NoError(t, json.Unmarshal(socket.ReadFrame().Data, &event))
		require.Equal(t, expectedRevision, event.Message.Revision)
	}
}
