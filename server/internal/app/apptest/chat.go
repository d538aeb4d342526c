package apptest

import (
	"fmt"
	"maps"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
)

// CreateGroup creates a group with the default rules. The client must be an administrator.
func (c *Client) CreateGroup(name string, members ...*Client) uuid.UUID {
	c.server.t.Helper()
	memberIDs := make([]uuid.UUID, len(members))
	for index, member := range members {
		memberIDs[index] = member.UserID
	}
	response := c.Post("/admin/groups", Object{"name": name, "memberIds": memberIDs})
	return Decode[api.AdminGroup](response, http.StatusCreated).ID
}

// UpdateGroup changes a group's name or rules. The client must be an administrator.
func (c *Client) UpdateGroup(groupID uuid.UUID, update Object) api.AdminGroup {
	c.server.t.Helper()
	return Decode[api.AdminGroup](c.Patch("/admin/groups/"+groupID.String(), update), http.StatusOK)
}

// PutMember adds member to a group or changes their permissions. The client must be an administrator.
func (c *Client) PutMember(groupID uuid.UUID, member *Client, permissions Object) api.GroupMember {
	c.server.t.Helper()
	return Decode[api.GroupMember](c.Put(FormatMemberPath(groupID, member.UserID), permissions), http.StatusOK)
}

// RemoveMember removes member from a group. The client must be an administrator.
func (c *Client) RemoveMember(groupID uuid.UUID, member *Client) {
	c.server.t.Helper()
	c.Delete(FormatMemberPath(groupID, member.UserID)).RequireStatus(http.StatusNoContent)
}

// GetGroup returns one of the client's groups.
func (c *Client) GetGroup(groupID uuid.UUID) api.Group {
	c.server.t.Helper()
	return Decode[api.Group](c.Get(FormatGroupPath(groupID, "")), http.StatusOK)
}

// UpdateMembership changes the client's read marker, wallpaper or mute.
func (c *Client) UpdateMembership(groupID uuid.UUID, update Object) api.Membership {
	c.server.t.Helper()
	return Decode[api.Membership](c.Patch(FormatGroupPath(groupID, "/membership"), update), http.StatusOK)
}

// PostMessage posts fields as a message, by default of kind text and with a new clientId.
func (c *Client) PostMessage(groupID uuid.UUID, fields Object) *Response {
	c.server.t.Helper()
	return c.Post(FormatGroupPath(groupID, "/messages"), buildMessage(fields))
}

// SendMessage is PostMessage for a message that must be accepted.
func (c *Client) SendMessage(groupID uuid.UUID, fields Object) api.Message {
	c.server.t.Helper()
	return Decode[api.Message](c.PostMessage(groupID, fields), http.StatusCreated)
}

// SendText sends a text message that must be accepted.
func (c *Client) SendText(groupID uuid.UUID, text string) api.Message {
	c.server.t.Helper()
	return c.SendMessage(groupID, Object{"text": text})
}

// GetPage returns a page from a route of a group, such as "/messages?limit=2" or "/changes?afterRevision=0".
func (c *Client) GetPage(groupID uuid.UUID, suffix string) api.MessagePage {
	c.server.t.Helper()
	return Decode[api.MessagePage](c.Get(FormatGroupPath(groupID, suffix)), http.StatusOK)
}

// ListTexts returns the text of each message, and "" for a message without one.
func ListTexts(messages []api.Message) []string {
	texts := make([]string, len(messages))
	for index, message := range messages {
		if message.Text != nil {
			texts[index] = *message.Text
		}
	}
	return texts
}

// FormatGroupPath returns the path of a group, followed by suffix.
func FormatGroupPath(groupID uuid.UUID, suffix string) string {
	return "/groups/" + groupID.String() + suffix
}

// FormatMessagePath returns the path of a message, followed by suffix.
func FormatMessagePath(message api.Message, suffix string) string {
	return "/messages/" + message.ID.String() + suffix
}

// FormatMemberPath returns the administrator's path of a membership.
func FormatMemberPath(groupID, userID uuid.UUID) string {
	return fmt.Sprintf("/admin/groups/%s/members/%s", groupID, userID)
}

func buildMessage(fields Object) Object {
	message := Object{"clientId": uuid.New(), "kind": "text"}
	maps.Copy(message, fields)
	return message
}

// EditMessage replaces the text of message.
func (c *Client) EditMessage(message api.Message, text string) *Response {
	c.server.t.Helper()
	return c.Patch(FormatMessagePath(message, ""), Object{"text": text})
}

// DeleteMessage deletes a message that the client may delete.
func (c *Client) DeleteMessage(message api.Message) {
	c.server.t.Helper()
	c.Delete(FormatMessagePath(message, "")).RequireStatus(http.StatusNoContent)
}

// SetReaction sets the client's reaction to message.
func (c *Client) SetReaction(message api.Message, emoji string) api.Message {
	c.server.t.Helper()
	return Decode[api.Message](c.Put(FormatMessagePath(message, "/reaction"), Object{"emoji": emoji}), http.StatusOK)
}

// ListAuditSummaries returns "actor action subject group detail" for each entry, oldest first,
// without the fields that are null.
func (s *Server) ListAuditSummaries() []string {
	s.t.Helper()
	var summaries []string
	require.NoError(s.t, s.Pool.QueryRow(s.t.Context(), `SELECT ARRAY(
		SELECT concat_ws(' ', actor_name, action, subject_name, group_name, detail) FROM audit_entries ORDER BY id
	)`).Scan(&summaries))
	return summaries
}
