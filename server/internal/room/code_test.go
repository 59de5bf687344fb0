package room_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/room"
)

func TestEncodeCodeUsesEachUnambiguousCharacterEquallyOften(t *testing.T) {
	expected := map[rune]int{}
	for _, character := range "ABCDEFGHJKLMNPQRSTUVWXYZ23456789" {
		expected[character] = 8
	}

	actual := map[rune]int{}
	for value := range 256 {
		actual[rune(room.EncodeCode([room.CodeLength]byte{5: byte(value)})[5])]++
	}

	require.Equal(t, expected, actual)
}

func TestParseCodeAcceptsTypedAndPastedForms(t *testing.T) {
	for _, text := range []string{
		"K7MQ4X", "k7mq4x", " K7M Q4X\n", "k7m-q4x", "K7M–Q4X", "K7M\u00a0Q4X\u200b", "Ｋ７ＭＱ４Ｘ",
		"https://party.example/r/K7MQ4X", "party.example:8080/r/k7mq4x/?from=qr",
		"https://party.example/r/K7MQ4X/display#token",
	} {
		actual, err := room.ParseCode(text)
		require.NoError(t, err, "text=%q", text)
		require.Equal(t, "K7MQ4X", actual)
	}
}

func TestParseCodeRejectsTextThatCannotBeACode(t *testing.T) {
	for _, text := range []string{"", "K7MQ4", "K7MQ4XX", "K7OQ4X", "K71Q4X", "K7\x00Q4X", "https://party.example/"} {
		_, err := room.ParseCode(text)
		requireErrorCode(t, room.CodeRoomNotFound, err)
	}
}
